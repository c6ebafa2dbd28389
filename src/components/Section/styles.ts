import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

export default StyleSheet.create({
  section: {gap: spacing.sm, paddingTop: spacing.sm},
  titleRule: {
    paddingHorizontal: 2,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
});
