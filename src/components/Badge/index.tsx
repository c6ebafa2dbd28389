import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import type {StoneColor} from 'domain/types';
import {Icon, type IconName} from '../Icon';
import {StoneGlyph} from '../Stone/StoneGlyph';
import {Text} from '../Text';
import styles from './styles';

interface Props extends ViewProps {
  label: string;
  stoneColor?: StoneColor;
  icon?: IconName;
}

export function Badge({
  label,
  stoneColor,
  icon,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View style={[styles.badge, style]} {...viewProps}>
      {stoneColor && <StoneGlyph color={stoneColor} size={18} />}
      {icon && <Icon name={icon} size={17} color="highlight" />}
      <Text variant="label">{label}</Text>
    </View>
  );
}
