import {StyleSheet} from 'react-native';
import {colors, layouts, spacing} from 'theme';

export default StyleSheet.create({
  content: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
  inset: {paddingHorizontal: 2},

  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {...layouts.centered, flexGrow: 1, gap: 0, padding: spacing.sm},
  scoreTile: {flexDirection: 'row', gap: spacing.sm},
  team: {alignItems: 'center'},
  hammer: {...layouts.row, gap: 6},

  houseCard: {gap: 0, padding: 0, overflow: 'hidden'},
  countRow: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  diagram: {borderRadius: 0},

  nextRockHeader: {
    ...layouts.wrappingRow,
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
