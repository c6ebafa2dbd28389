import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  pad: {flexDirection: 'row', flexGrow: 1, gap: spacing.xs},
  button: {flexGrow: 1},
});
