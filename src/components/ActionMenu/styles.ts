import {StyleSheet} from 'react-native';
import {layouts, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  item: {
    ...surfaces.control,
    ...layouts.row,
    gap: spacing.md,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
