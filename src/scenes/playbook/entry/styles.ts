import {StyleSheet} from 'react-native';
import {radii, spacing} from 'theme';

export default StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, borderRadius: radii.lg},
});
