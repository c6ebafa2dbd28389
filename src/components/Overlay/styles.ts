import {StyleSheet} from 'react-native';
import {colors, layouts} from 'theme';

export default StyleSheet.create({
  content: {flex: 1},
  cover: layouts.cover,
  scrim: {...layouts.cover, backgroundColor: colors.scrim},
});
