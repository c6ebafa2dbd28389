import {StyleSheet} from 'react-native';
import {layouts, radii, spacing, surfaces} from 'theme';

export default StyleSheet.create({
  list: {flex: 1},
  listContent: {paddingHorizontal: spacing.md},
  texts: {flex: 1},
  controlRow: layouts.row,
  dragHandle: layouts.centered,
  footerRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  addButton: {flexGrow: 1},

  // Items have margins, because the list computes drag offsets without gaps.
  card: {gap: 0, marginBottom: spacing.sm, paddingTop: spacing.sm},
  cardHeader: {
    ...layouts.row,
    marginRight: -spacing.md,
    marginBottom: spacing.xs,
  },
  cardBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  cardFooter: {...layouts.wrappingRow, gap: spacing.sm, marginTop: spacing.md},
  cardSummary: {flexGrow: 1, flexBasis: 140},
  cardDiagram: {width: '38%', maxWidth: 160, borderRadius: radii.md},

  row: {
    ...surfaces.card,
    ...layouts.row,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  rowBody: {
    ...layouts.row,
    flex: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.sm,
  },
  rowNumber: {flexShrink: 0, minWidth: 20, textAlign: 'center'},
});
