import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export default StyleSheet.create({
  diagram: {aspectRatio: 1.08},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, borderRadius: radii.lg},
});
