import {
  EPSILON_METERS,
  getDistanceToButton,
  isInHouse,
  MAX_HOUSE_DISTANCE,
} from './sheet';
import type {SheetStone, StoneColor} from './types';

const MEASURE_TOLERANCE_METERS = 0.005;

export interface Score {
  scoringColor: StoneColor | 'none' | 'measure';
  count: number;
}

export interface CountResult extends Score {
  /** Nearest to the button first. */
  lyingStoneIds: string[];
  /** The first point after shot rock that needs a measure: 2, 3 and so on. */
  measuredPoint: number | null;
}

function isTooCloseToCall(
  firstDistance: number,
  secondDistance: number,
): boolean {
  'worklet';
  return (
    Math.abs(firstDistance - secondDistance) <
    MEASURE_TOLERANCE_METERS - EPSILON_METERS
  );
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

/** Does not sort, because it runs after every sampled shot. */
export function calculateScore(stones: readonly SheetStone[]): Score {
  'worklet';
  const distances: Record<StoneColor, number[]> = {red: [], yellow: []};
  for (const stone of stones) {
    const distance = getDistanceToButton(stone);
    if (distance <= MAX_HOUSE_DISTANCE) {
      distances[stone.color].push(distance);
    }
  }
  if (distances.red.length + distances.yellow.length === 0) {
    return {scoringColor: 'none', count: 0};
  }

  const redDistance = Math.min(...distances.red);
  const yellowDistance = Math.min(...distances.yellow);
  const scoringColor = redDistance < yellowDistance ? 'red' : 'yellow';
  const maxDistance = Math.max(redDistance, yellowDistance) - EPSILON_METERS;
  const count = distances[scoringColor].filter(
    distance => distance < maxDistance,
  ).length;
  return count <= 1 && isTooCloseToCall(redDistance, yellowDistance)
    ? {scoringColor: 'measure', count: 0}
    : {scoringColor, count};
}

export function calculateCount(stones: readonly SheetStone[]): CountResult {
  'worklet';
  const {scoringColor, count} = calculateScore(stones);
  const houseStones = stones.filter(isInHouse).sort(compareByDistance);
  const scoringStones = houseStones.filter(
    stone => stone.color === scoringColor,
  );
  const opposingStone = houseStones.find(stone => stone.color !== scoringColor);
  const opposingDistance = opposingStone
    ? getDistanceToButton(opposingStone)
    : Infinity;
  const measuredIndex = scoringStones.findIndex(
    (stone, index) =>
      index > 0 &&
      isTooCloseToCall(getDistanceToButton(stone), opposingDistance),
  );
  return {
    scoringColor,
    count,
    lyingStoneIds: scoringStones.slice(0, count).map(stone => stone.id),
    measuredPoint: measuredIndex === -1 ? null : measuredIndex + 1,
  };
}
