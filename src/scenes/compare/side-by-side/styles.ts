import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  cell: {flex: 1},
  heading: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  narrowCard: {paddingHorizontal: 7},
  callCard: {flexGrow: 1},
});
