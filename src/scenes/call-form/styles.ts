import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  rowField: {flexGrow: 1},
  picker: {flexGrow: 1},
  diagram: {flexGrow: 1, minHeight: 280},
  expandedDiagram: {minHeight: 420},
  pickerButtons: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
