import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from 'components/hooks/useAnnouncement';
import {IconButton} from 'components/IconButton';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  label: string;
  /** Announced when it changes. */
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  isInvalid?: boolean;
  onStep: (sign: 1 | -1) => void;
  /** The input between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  label,
  valueText,
  canDecrease,
  canIncrease,
  isInvalid,
  onStep,
  children,
}: Props): ReactElement {
  useAnnouncement(valueText);
  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon="minus"
        label={getText('fields.decrease', {label})}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="plus"
        label={getText('fields.increase', {label})}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
