import {StyleSheet} from 'react-native';
import {colors, fonts, layouts, spacing, surfaces, typography} from 'theme';

export default StyleSheet.create({
  panel: {gap: 6, padding: spacing.sm, paddingTop: spacing.xs},
  header: {...layouts.row, marginRight: -spacing.xs},
  description: {...layouts.row, flex: 1, gap: spacing.sm, paddingLeft: 2},
  texts: {flex: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  stepControl: {flexGrow: 1},

  coordinateField: {flexGrow: 1, gap: spacing.xs, maxWidth: '100%'},
  coordinateBox: {
    ...surfaces.control,
    ...layouts.row,
    gap: 2,
    paddingHorizontal: 6,
  },
  coordinateInput: {
    flexGrow: 1,
    width: 52,
    fontFamily: fonts.extraBold,
    fontSize: typography.strong.fontSize,
    textAlign: 'right',
  },
  unit: {flexShrink: 0},
  invalid: {borderColor: colors.error},
});
