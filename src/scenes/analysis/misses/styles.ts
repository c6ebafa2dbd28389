import {StyleSheet} from 'react-native';
import {colors, radii, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', margin: -2},
  cell: {flexGrow: 1, minWidth: '25%', maxWidth: '50%', padding: 2},
  tile: {
    ...surfaces.card,
    flexGrow: 1,

    padding: spacing.xs,
    borderRadius: radii.md,
  },
  costliestTile: {borderColor: colors.warning},
  selectedTile: {
    backgroundColor: colors.selectedControl,
    borderColor: colors.text,
  },
  diagram: {marginBottom: spacing.xs, borderRadius: radii.sm},
});
