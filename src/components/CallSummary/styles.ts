import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  summary: {gap: 6},
  nameRow: {...layouts.row, gap: spacing.sm},
  missRow: {flexDirection: 'row', gap: 6},
});
