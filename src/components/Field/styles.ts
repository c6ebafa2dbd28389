import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  field: {gap: spacing.xs, maxWidth: '100%'},
  labelRow: {
    ...layouts.wrappingRow,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 2,
  },
});
