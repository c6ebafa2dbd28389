import {StyleSheet} from 'react-native';
import {colors, layouts, radii, surfaces} from 'theme';

const SEGMENT_INSET = 3;

export default StyleSheet.create({
  // Segments wrap onto more rows when large text does not fit on one.
  track: {
    ...surfaces.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md + SEGMENT_INSET,
  },
  segment: {flexGrow: 1, maxWidth: '100%', padding: SEGMENT_INSET},
  content: {
    ...layouts.row,
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderColor: colors.transparent,
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  filled: {backgroundColor: colors.accent},
  outlined: {backgroundColor: colors.selectedControl, borderColor: colors.text},
});
