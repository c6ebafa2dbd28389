import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  tabList: {marginHorizontal: spacing.md, marginBottom: spacing.sm},
  list: {paddingBottom: spacing.md},
  chevron: {marginHorizontal: -spacing.sm},
});
