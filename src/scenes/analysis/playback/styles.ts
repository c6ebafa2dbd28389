import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  diagram: {flex: 1},
  transport: {
    ...layouts.wrappingRow,
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  buttons: {flexDirection: 'row', gap: spacing.xs},
  description: {flexGrow: 1, maxWidth: '100%'},
  countColumn: {alignItems: 'center'},
  countRow: {...layouts.wrappingRow, gap: spacing.sm, width: '100%'},
});
