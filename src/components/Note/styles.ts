import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  note: {flexDirection: 'row', flexShrink: 1, gap: 6, paddingHorizontal: 2},
  icon: {paddingTop: 1},
});
