import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export default StyleSheet.create({
  footer: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
});
