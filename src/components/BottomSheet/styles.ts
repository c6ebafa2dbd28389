import {StyleSheet} from 'react-native';
import {colors, layouts, radii, sizes, spacing} from 'theme';

export default StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    overflow: 'hidden',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    backgroundColor: colors.card,
    borderColor: colors.accentOutline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  titleRow: {
    ...layouts.row,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flex: 1},
  body: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  footer: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
