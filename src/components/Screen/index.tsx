import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import styles from './styles';

interface Props {
  /** Removes the width limit, for panels side by side. */
  isWide?: boolean;
  children: ReactNode;
}

export function Screen({isWide, children}: Props): ReactElement {
  return (
    <View style={[styles.screen, !isWide && styles.narrow]}>{children}</View>
  );
}
