import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  content: {gap: spacing.md, paddingBottom: spacing.xl},
  backupButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  backupButton: {flexGrow: 1, minWidth: '46%'},
});
