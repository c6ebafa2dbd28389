import {StyleSheet} from 'react-native';
import {colors, layouts, radii, shadows, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  container: {
    ...layouts.centered,
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
  },
  iconFrame: {
    ...surfaces.card,
    ...layouts.centered,
    width: 80,
    height: 80,
    borderColor: colors.accentOutline,
    borderRadius: radii.pill,
    boxShadow: shadows.accent,
  },
  texts: {gap: spacing.xs, width: '100%', maxWidth: sizes.maxDialogWidth},
});
