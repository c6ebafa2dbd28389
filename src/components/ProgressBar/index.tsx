import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';
import styles from './styles';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: Props): ReactElement {
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percentage}%`}]} />
      </View>
      <Text variant="caption" color="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}
