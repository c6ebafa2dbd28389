import {StyleSheet} from 'react-native';
import {colors, layouts, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  row: {...surfaces.card, ...layouts.row, paddingRight: spacing.xs},
  selectedRow: {borderColor: colors.text},
  body: {
    ...layouts.row,
    flex: 1,
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  letter: {flexShrink: 0},
  texts: {flex: 1},
  nameRow: {
    ...layouts.wrappingRow,
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
