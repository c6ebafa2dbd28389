import {StyleSheet} from 'react-native';
import {colors, layouts, radii, sizes, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  content: {paddingBottom: spacing.md},

  banner: {minHeight: 36, overflow: 'hidden'},
  bannerItems: {
    ...layouts.wrappingRow,
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    columnGap: spacing.sm,
  },
  headline: {flexGrow: 1, maxWidth: '100%'},

  gameRow: {
    ...layouts.wrappingRow,
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },

  boardFrame: {
    flexGrow: 1,
    minHeight: 144,
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  hint: {
    marginVertical: spacing.xxxl,
    alignSelf: 'center',
    maxWidth: 200,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.ink,
    borderRadius: radii.md,
  },

  // The buttons avoid the ice in play: beside the full sheet, or behind a zoomed house.
  controlColumn: {gap: 5},
  controlRow: {flexDirection: 'row', gap: 5},

  toolbar: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  addButtonSlot: {flexGrow: 1},
  addButton: {
    ...surfaces.control,
    ...layouts.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 5,
    minHeight: sizes.field,
    paddingHorizontal: spacing.xs,
  },
});
