import {StyleSheet} from 'react-native';
import {colors, layouts, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    ...surfaces.control,
    ...layouts.centered,
    flexGrow: 1,
    minWidth: '31.5%',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
  },
  selected: {backgroundColor: colors.accent, borderColor: colors.accent},
});
