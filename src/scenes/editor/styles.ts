import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  saveIndicator: {...layouts.row, gap: spacing.xs, marginTop: -2},
  tabList: {marginHorizontal: spacing.md, marginBottom: spacing.sm},
  panels: {flex: 1, flexDirection: 'row'},
  panel: {flex: 1},
  undoButtons: {flexDirection: 'row', gap: spacing.xs},
  hidden: {display: 'none'},
});
