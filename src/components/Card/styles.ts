import {StyleSheet} from 'react-native';
import {colors, radii, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  card: {...surfaces.card, gap: spacing.sm, padding: spacing.md},
  featured: {
    padding: spacing.lg,
    borderColor: colors.accentOutline,
    borderRadius: radii.xl,
    overflow: 'hidden',
  },
});
