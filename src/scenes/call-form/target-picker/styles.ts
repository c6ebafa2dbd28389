import {StyleSheet} from 'react-native';
import {layouts, spacing} from 'theme';

export default StyleSheet.create({
  result: {...layouts.row, gap: 6},
  diagram: {height: 256},
  expandedDiagram: {height: 340},
  fillingDiagram: {flexGrow: 1, minHeight: 190},
  details: {gap: spacing.sm},
  // Beside the fields the diagram fills the spare height, which must not change during a drag.
  reservedDetails: {gap: spacing.sm, minHeight: 96},
  purposeButton: {flexGrow: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
