import {StyleSheet} from 'react-native';
import {sizes, spacing} from 'theme';

export default StyleSheet.create({
  screen: {flex: 1, width: '100%', alignSelf: 'center', paddingTop: spacing.xs},
  narrow: {maxWidth: sizes.maxContentWidth},
});
