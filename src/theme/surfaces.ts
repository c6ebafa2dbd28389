import {colors} from './colors';
import {radii} from './metrics';

/** Style fragments to spread into a style sheet. */
export const surfaces = {
  card: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  control: {
    backgroundColor: colors.control,
    borderColor: colors.controlOutline,
    borderWidth: 1,
    borderRadius: radii.md,
  },
} as const;

export const layouts = {
  row: {flexDirection: 'row', alignItems: 'center'},
  wrappingRow: {flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap'},
  centered: {alignItems: 'center', justifyContent: 'center'},
  cover: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
} as const;
