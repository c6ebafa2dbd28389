import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export default StyleSheet.create({
  panel: {flex: 1},
  splitPanels: {flex: 1, flexDirection: 'row'},
  diagramPanel: {
    flex: 0.8,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
  splitDiagramPanel: {flex: 1, marginRight: 0, marginBottom: spacing.md},
  scrollEnd: {paddingBottom: spacing.md},
});
