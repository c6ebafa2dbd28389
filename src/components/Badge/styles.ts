import {StyleSheet} from 'react-native';
import {colors, layouts, radii, spacing} from 'theme';

export default StyleSheet.create({
  badge: {
    ...layouts.row,
    gap: 6,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: 10,
    backgroundColor: colors.badge,
    borderRadius: radii.lg,
  },
});
