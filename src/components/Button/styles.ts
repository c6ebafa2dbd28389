import {StyleSheet} from 'react-native';
import {colors, layouts, radii, shadows, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  button: {
    ...surfaces.control,
    ...layouts.row,
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
  },
  primary: {
    minHeight: sizes.primaryButton,
    backgroundColor: colors.accent,
    borderColor: colors.primaryBorder,
    borderRadius: radii.lg,
    boxShadow: shadows.accent,
  },
  secondary: {minHeight: sizes.field},
  destructive: {
    minHeight: sizes.field,
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
  pill: {gap: 6, paddingHorizontal: spacing.md, borderRadius: radii.xl},
});
