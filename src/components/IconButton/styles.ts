import {StyleSheet} from 'react-native';
import {colors, layouts, radii, surfaces} from 'theme';

export default StyleSheet.create({
  plain: layouts.centered,
  filled: {...layouts.centered, ...surfaces.control},
  accent: {
    ...layouts.centered,
    backgroundColor: colors.accent,
    borderRadius: radii.md,
  },
});
