import type {ReactElement} from 'react';
import type {Score} from 'domain/count';
import {formatShortCount} from 'formatters/count';
import {Badge} from './index';

export const ZERO_COUNT_ICONS = {
  measure: 'ruler',
  none: 'circle-off-outline',
} as const;

export function CountBadge({count}: {count: Score}): ReactElement {
  const {scoringColor} = count;
  const label = formatShortCount(count);
  return scoringColor === 'measure' || scoringColor === 'none' ? (
    <Badge label={label} icon={ZERO_COUNT_ICONS[scoringColor]} />
  ) : (
    <Badge label={label} stoneColor={scoringColor} />
  );
}
