import {EPSILON_METERS, getDistanceToButton, isInHouse} from './sheet';
import type {SheetStone, StoneColor} from './types';

const MEASURE_TOLERANCE_METERS = 0.005;

export interface CountResult {
  scoringColor: StoneColor | 'none' | 'measure';
  count: number;
  /** Nearest to the button first. */
  lyingStoneIds: string[];
  /** The first point after shot rock that needs a measure: 2, 3 and so on. */
  measuredPoint: number | null;
}

function isTooCloseToCall(first: SheetStone, second: SheetStone): boolean {
  'worklet';
  const gap = Math.abs(
    getDistanceToButton(first) - getDistanceToButton(second),
  );
  return gap < MEASURE_TOLERANCE_METERS - EPSILON_METERS;
}

/** Ids break a tie, so that the result does not depend on the order of the input. */
export function compareByDistance(
  first: SheetStone,
  second: SheetStone,
): number {
  'worklet';
  return (
    getDistanceToButton(first) - getDistanceToButton(second) ||
    (first.id < second.id ? -1 : 1)
  );
}

function createZeroCount(scoringColor: 'none' | 'measure'): CountResult {
  'worklet';
  return {scoringColor, count: 0, lyingStoneIds: [], measuredPoint: null};
}

export function calculateCount(stones: readonly SheetStone[]): CountResult {
  'worklet';
  const houseStones = stones.filter(isInHouse).sort(compareByDistance);
  if (houseStones.length === 0) {
    return createZeroCount('none');
  }

  const scoringColor = houseStones[0].color;
  const scoringStones = houseStones.filter(
    stone => stone.color === scoringColor,
  );
  const opposingStone = houseStones.find(stone => stone.color !== scoringColor);
  if (!opposingStone) {
    const lyingStoneIds = scoringStones.map(stone => stone.id);
    return {
      scoringColor,
      count: lyingStoneIds.length,
      lyingStoneIds,
      measuredPoint: null,
    };
  }
  if (
    opposingStone === houseStones[1] &&
    isTooCloseToCall(houseStones[0], opposingStone)
  ) {
    return createZeroCount('measure');
  }

  const maxDistance = getDistanceToButton(opposingStone) - EPSILON_METERS;
  const lyingStoneIds = scoringStones
    .filter(stone => getDistanceToButton(stone) < maxDistance)
    .map(stone => stone.id);
  const measuredIndex = scoringStones.findIndex(
    (stone, index) => index > 0 && isTooCloseToCall(stone, opposingStone),
  );
  return {
    scoringColor,
    count: lyingStoneIds.length,
    lyingStoneIds,
    measuredPoint: measuredIndex === -1 ? null : measuredIndex + 1,
  };
}
