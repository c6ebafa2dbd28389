import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from 'theme';
import styles from './styles';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}
