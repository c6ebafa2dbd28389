import {StyleSheet} from 'react-native';
import {layouts, sizes} from 'theme';

export default StyleSheet.create({
  // Centered on the board's origin; a transform moves it to its position.
  stone: {
    ...layouts.centered,
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  sprite: {position: 'absolute'},
});
