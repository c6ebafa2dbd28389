import {StyleSheet} from 'react-native';
import {colors, fonts, layouts, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  content: {paddingBottom: spacing.lg},
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  integerField: {flexGrow: 1, flexBasis: 136},
  stepper: {...surfaces.control, ...layouts.row},
  stepperInput: {flex: 1, fontFamily: fonts.extraBold, textAlign: 'center'},
  slider: {flex: 1},
  invalid: {borderColor: colors.error},
});
