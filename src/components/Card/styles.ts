import {StyleSheet} from 'react-native';
import {colors, layouts, radii, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  card: {...surfaces.card, gap: spacing.sm, padding: spacing.md},
  titleRow: {
    ...layouts.wrappingRow,
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  featured: {
    padding: spacing.lg,
    borderColor: colors.accentOutline,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
});
