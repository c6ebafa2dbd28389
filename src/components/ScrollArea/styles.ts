import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  scrollView: {flex: 1},
  content: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md},
});
