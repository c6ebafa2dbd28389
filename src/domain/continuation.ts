import {getStoneNumber, isEndComplete} from './game';
import {duplicateSituation, type CreationContext} from './situation';
import {addStone, countStones, getMaxStonesPerColor} from './stones';
import {STONE_COLORS, type SheetStone, type SituationRecord} from './types';

/** The position reached from `source` after `playedCount` stones. */
interface Continuation {
  source: SituationRecord;
  stones: readonly SheetStone[];
  playedCount: number;
}

export type ContinuationBlocker = 'endComplete' | 'tooManyStones';

export function findContinuationBlocker({
  source,
  stones,
  playedCount,
}: Continuation): ContinuationBlocker | null {
  if (isEndComplete(source.situation, playedCount)) {
    return 'endComplete';
  }
  const maxCount = getMaxStonesPerColor(source.situation.discipline);
  return STONE_COLORS.some(color => countStones(stones, color) > maxCount)
    ? 'tooManyStones'
    : null;
}

/** Requires that findContinuationBlocker returns null. */
export function continueSituation(
  {source, stones, playedCount}: Continuation,
  context: CreationContext,
): SituationRecord {
  const emptyRecord: SituationRecord = {
    situation: {
      ...source.situation,
      nextStoneNumber: getStoneNumber(source.situation, playedCount),
    },
    stones: [],
    calls: source.calls
      .slice(playedCount)
      .map((call, order) => ({...call, order})),
  };
  return duplicateSituation(stones.reduce(addStone, emptyRecord), context);
}
