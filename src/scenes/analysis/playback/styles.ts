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
  descriptionColumn: {flexGrow: 1, flexBasis: 112},
  descriptionRow: {
    ...layouts.wrappingRow,
    columnGap: spacing.sm,
    width: '100%',
  },
  countColumn: {alignItems: 'center'},
  countRow: {
    ...layouts.wrappingRow,
    flexGrow: 1,
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});
