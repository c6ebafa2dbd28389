import {StyleSheet} from 'react-native';
import {layouts, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  row: {
    ...surfaces.card,
    ...layouts.row,
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  gameSummary: {...layouts.wrappingRow, columnGap: spacing.xs},
  footer: {
    ...layouts.wrappingRow,
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
