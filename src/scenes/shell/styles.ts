import {StyleSheet} from 'react-native';
import {colors, layouts, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  shell: {flex: 1, backgroundColor: colors.background},
  saveWarning: {
    ...surfaces.card,
    ...layouts.row,
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderColor: colors.warning,
  },
  launch: {flex: 1, alignItems: 'center', gap: spacing.lg},
  launchHalf: {flex: 1, gap: spacing.md, width: 260},
});
