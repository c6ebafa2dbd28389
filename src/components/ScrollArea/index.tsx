import type {ReactElement} from 'react';
import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {sizes, spacing} from 'theme';
import styles from './styles';

// Leaves room under the focused field for its error and for the Footer.
const KEYBOARD_CLEARANCE = sizes.primaryButton + spacing.xl + spacing.xxxl;

export function ScrollArea({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
