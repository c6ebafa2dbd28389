import type {ReactElement, ReactNode} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styles from './styles';

/** Holds a screen's primary action, above the keyboard when that is open. */
export function Footer({children}: {children: ReactNode}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{opened: insets.bottom}} style={styles.footer}>
      {children}
    </KeyboardStickyView>
  );
}
