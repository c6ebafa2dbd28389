import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  headline: {...layouts.row, gap: spacing.sm, minHeight: 36, maxWidth: '100%'},
  glyphs: layouts.row,
  separateGlyph: {marginLeft: spacing.xs},
  stackedGlyph: {marginLeft: -15},
  texts: {...layouts.wrappingRow, flexShrink: 1, columnGap: spacing.sm},
});
