import {StyleSheet} from 'react-native';
import {colors, layouts, radii, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  logo: {marginHorizontal: spacing.sm},
  searchField: {
    ...surfaces.control,
    ...layouts.row,
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
  },
  searchInput: {flex: 1},

  // Opaque, so that the swipe buttons do not show through a pressed row.
  rowBackground: {backgroundColor: colors.background, borderRadius: radii.lg},
  swipeButtons: {
    flexDirection: 'row',
    gap: spacing.sm,
    width: 184,
    paddingLeft: spacing.sm,
  },
  swipeButton: {
    ...layouts.centered,
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.selectedControl,
    borderRadius: radii.lg,
  },
  destructiveSwipeButton: {backgroundColor: colors.accent},

  notices: {gap: spacing.sm},
  noticeTitle: {...layouts.row, gap: spacing.sm},
  loadReport: {
    ...layouts.row,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  loadWarnings: {flex: 1, gap: spacing.xs, paddingVertical: spacing.xs},

  illustration: {width: 176, height: 176, borderRadius: radii.pill},
  smallIllustration: {width: 104, height: 104},
});
