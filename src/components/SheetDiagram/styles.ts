import {StyleSheet} from 'react-native';
import {colors, layouts, radii} from 'theme';

export default StyleSheet.create({
  frame: {
    backgroundColor: colors.card,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  // Absolute, so that the drawing does not influence the size it was made for.
  content: layouts.cover,
  controls: {
    position: 'absolute',
    left: 5,
    right: 5,
    bottom: 5,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  thumbnail: {borderRadius: radii.md, overflow: 'hidden'},
});
