import {StyleSheet} from 'react-native';
import {colors, fonts, layouts, radii, sizes, spacing} from 'theme';

export default StyleSheet.create({
  // Centered on its parent's origin; a translation moves it to a sheet position.
  anchor: {
    ...layouts.centered,
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  sprite: {position: 'absolute', alignItems: 'center'},
  captionRow: {position: 'absolute', alignItems: 'center', width: 96},
  caption: {
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.ice,
    borderRadius: radii.sm,
    overflow: 'hidden',
    fontFamily: fonts.extraBold,
    fontSize: 10,
    lineHeight: 14,
  },
});
