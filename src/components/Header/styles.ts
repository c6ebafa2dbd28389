import {StyleSheet} from 'react-native';
import {colors, layouts, radii, shadows, sizes, spacing} from 'theme';

export default StyleSheet.create({
  header: {
    ...layouts.row,
    minHeight: sizes.header,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    backgroundColor: colors.header,
    borderColor: colors.accentOutline,
    borderWidth: 1,
    borderRadius: radii.xl,
    boxShadow: shadows.accent,
    // Keeps the glow above opaque content.
    zIndex: 1,
  },
  titles: {flex: 1, paddingRight: spacing.xs},
});
