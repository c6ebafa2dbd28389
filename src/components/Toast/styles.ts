import {StyleSheet} from 'react-native';
import {colors, layouts, radii, shadows, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: sizes.primaryButton + spacing.xxl,
    alignItems: 'center',
  },
  toast: {
    ...surfaces.control,
    ...layouts.row,
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.selectedControl,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
});
