import {StyleSheet} from 'react-native';
import {colors, layouts, radii, spacing} from 'theme';

export default StyleSheet.create({
  board: layouts.cover,
  sheetLayer: {position: 'absolute', left: 0, top: 0},

  // Wider than a fingertip, so that the stone's position shows around it.
  dragHalo: {
    position: 'absolute',
    width: 72,
    height: 72,
    backgroundColor: colors.outOfPlayTint,
    borderColor: colors.sheetLine,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  snapOutline: {
    position: 'absolute',
    backgroundColor: colors.markFill,
    borderColor: colors.ink,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  readoutAnchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
  },
  readout: {
    alignItems: 'center',
    minWidth: 176,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.ink,
    borderRadius: radii.md,
  },
});
