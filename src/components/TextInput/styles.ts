import {StyleSheet} from 'react-native';
import {colors, sizes, typography} from 'theme';

export default StyleSheet.create({
  input: {
    ...typography.input,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
});
