import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  signature: {
    ...layouts.row,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
