import {
  clampToSheet,
  EPSILON_METERS,
  getDistance,
  MAX_STONE_X,
  MAX_STONE_Y,
  MIN_STONE_Y,
  STONE_DIAMETER,
  type Point,
} from './sheet';

function isOverlapping(position: Point, stones: readonly Point[]): boolean {
  'worklet';
  return stones.some(
    stone => getDistance(position, stone) < STONE_DIAMETER - EPSILON_METERS,
  );
}

/** The position that touches `stone` and is nearest to `position`. */
function findTouchingPosition(stone: Point, position: Point): Point {
  'worklet';
  const distance = getDistance(stone, position);
  if (distance < EPSILON_METERS) {
    return {x: stone.x, y: stone.y + STONE_DIAMETER};
  }
  const scale = STONE_DIAMETER / distance;
  return {
    x: stone.x + (position.x - stone.x) * scale,
    y: stone.y + (position.y - stone.y) * scale,
  };
}

/** Offsets along a line to the points one stone diameter from a center. */
function findChordOffsets(distanceToLine: number): number[] {
  'worklet';
  if (Math.abs(distanceToLine) > STONE_DIAMETER) {
    return [];
  }
  const offset = Math.sqrt(STONE_DIAMETER ** 2 - distanceToLine ** 2);
  return [offset, -offset];
}

function findPositionsTouchingBoth(first: Point, second: Point): Point[] {
  'worklet';
  const distance = getDistance(first, second);
  if (distance < EPSILON_METERS) {
    return [];
  }
  return findChordOffsets(distance / 2).map(offset => ({
    x: (first.x + second.x) / 2 + (offset * (first.y - second.y)) / distance,
    y: (first.y + second.y) / 2 + (offset * (second.x - first.x)) / distance,
  }));
}

function findPositionsTouchingBounds(stone: Point): Point[] {
  'worklet';
  const sidePositions = [MAX_STONE_X, -MAX_STONE_X].flatMap(x =>
    findChordOffsets(x - stone.x).map(offset => ({x, y: stone.y + offset})),
  );
  const endPositions = [MAX_STONE_Y, MIN_STONE_Y].flatMap(y =>
    findChordOffsets(y - stone.y).map(offset => ({x: stone.x + offset, y})),
  );
  return sidePositions.concat(endPositions);
}

/**
 * Returns the legal position nearest to `requestedPosition`. The legal region
 * is bounded by circles and lines, so that position is a projection onto one
 * of them or an intersection of two. Ties resolve toward the hog line.
 */
export function resolvePosition(
  requestedPosition: Point,
  otherStones: readonly Point[],
): Point {
  'worklet';
  const position = clampToSheet(requestedPosition);
  if (!isOverlapping(position, otherStones)) {
    return position;
  }

  const candidates = otherStones.flatMap((stone, index) =>
    [findTouchingPosition(stone, position)].concat(
      findPositionsTouchingBounds(stone),
      otherStones
        .slice(index + 1)
        .flatMap(other => findPositionsTouchingBoth(stone, other)),
    ),
  );
  return candidates
    .map(clampToSheet)
    .filter(candidate => !isOverlapping(candidate, otherStones))
    .reduce((nearest, candidate) => {
      const improvement =
        getDistance(nearest, position) - getDistance(candidate, position);
      const isTied = Math.abs(improvement) <= EPSILON_METERS;
      const isBetter = isTied ? candidate.y > nearest.y : improvement > 0;
      return isBetter ? candidate : nearest;
    });
}
