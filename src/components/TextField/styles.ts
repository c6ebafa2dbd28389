import {StyleSheet} from 'react-native';
import {colors, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  input: {
    ...surfaces.control,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  focused: {borderColor: colors.highlight},
  invalid: {borderColor: colors.error},
});
