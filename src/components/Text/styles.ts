import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // Without flexShrink, text in a row overflows instead of wrapping.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
