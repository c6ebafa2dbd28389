import type {ReactElement} from 'react';
import {StoneGlyph} from 'components/Stone/StoneGlyph';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {StoneColor} from 'domain/types';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  color: StoneColor;
  remainingCount: number;
  onPress: () => void;
}

export function AddStoneButton({
  color,
  remainingCount,
  onPress,
}: Props): ReactElement {
  const label = `+ ${getText(`color.${color}`)}`;
  return (
    <Touchable
      aria-label={label}
      disabled={remainingCount === 0}
      style={styles.addButton}
      onPress={onPress}>
      <StoneGlyph color={color} size={22} />
      <Text variant="strong">{label}</Text>
    </Touchable>
  );
}
