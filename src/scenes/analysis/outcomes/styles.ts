import {StyleSheet} from 'react-native';
import {colors, layouts, radii, spacing} from 'theme';

export default StyleSheet.create({
  row: {...layouts.row, gap: spacing.sm},
  label: {flex: 1},
  percentage: {flexShrink: 0},
  track: {
    width: '24%',
    height: 8,
    backgroundColor: colors.badge,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: {height: '100%', backgroundColor: colors.highlight},
});
