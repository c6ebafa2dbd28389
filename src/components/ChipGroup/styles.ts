import {StyleSheet} from 'react-native';
import {colors, layouts, surfaces} from 'theme';

export default StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    ...surfaces.control,
    ...layouts.centered,
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
    paddingHorizontal: 2,
  },
  selected: {backgroundColor: colors.accent, borderColor: colors.accent},
});
