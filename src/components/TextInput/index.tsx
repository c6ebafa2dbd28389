import type {ReactElement, Ref} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';
import {colors, MAX_FONT_SCALE} from 'theme';
import styles from './styles';

export interface TextInputProps extends NativeProps {
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      returnKeyType="done"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      underlineColorAndroid={colors.transparent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}
