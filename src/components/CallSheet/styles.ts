import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  callRow: {flexDirection: 'row', gap: spacing.sm},
  callNumber: {flexShrink: 0, minWidth: 20, textAlign: 'center'},
  callTexts: {flex: 1},
});
