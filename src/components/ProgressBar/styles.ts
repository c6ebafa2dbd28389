import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export default StyleSheet.create({
  container: {gap: spacing.sm, paddingVertical: spacing.sm},
  track: {
    height: 6,
    backgroundColor: colors.badge,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: {height: '100%', backgroundColor: colors.accentText},
});
