import {StyleSheet} from 'react-native';
import {layouts, radii, spacing} from 'theme';

export default StyleSheet.create({
  chart: {gap: 6},
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 20,
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  legend: {...layouts.wrappingRow, columnGap: spacing.md},
  legendItem: {...layouts.row, gap: 5, maxWidth: '100%'},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
