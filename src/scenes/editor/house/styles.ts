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

  boardArea: {flexGrow: 1, minHeight: 160},
  boardFrame: layouts.cover,
  hint: {
    position: 'absolute',
    top: '12%',
    alignSelf: 'center',
    maxWidth: 200,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.ink,
    borderRadius: radii.md,
  },
  leftControls: {position: 'absolute', left: 6, bottom: 6},

  toolbar: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  addButton: {
    ...surfaces.control,
    ...layouts.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.field,
    paddingHorizontal: spacing.xs,
  },
});
