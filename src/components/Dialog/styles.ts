import {StyleSheet} from 'react-native';
import {colors, layouts, radii, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  container: {...layouts.centered, flex: 1, padding: spacing.lg},
  panel: {
    ...surfaces.card,
    flexShrink: 1,
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    padding: spacing.lg,
    borderColor: colors.accentOutline,
    borderRadius: radii.xl,
  },
  body: {gap: spacing.sm, padding: spacing.xs},
  buttons: {
    ...layouts.wrappingRow,
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  button: {flexGrow: 1, minWidth: '40%'},
});
