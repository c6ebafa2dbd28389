import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  summary: {gap: 6},
  nameRow: {...layouts.row, columnGap: spacing.sm},
  wrapping: {flexWrap: 'wrap'},
  missRow: {flexDirection: 'row', gap: 6},
});
