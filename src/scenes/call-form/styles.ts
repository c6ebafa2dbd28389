import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  panels: {flex: 1, flexDirection: 'row'},
  panel: {flex: 1},
  targetPanel: {paddingBottom: spacing.md},
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  rowField: {flexGrow: 1},
  handSwitch: {...layouts.row, gap: spacing.xs},
});
