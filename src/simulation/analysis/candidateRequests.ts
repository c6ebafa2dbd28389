import {
  getDistanceToButton,
  MAX_STONE_X,
  MAX_STONE_Y,
  RING_RADII,
  STONE_DIAMETER,
  type Point,
} from 'domain/sheet';
import {TURNS, type Weight} from 'domain/types';
import type {ShotRequest} from '../physics/aim';

const HITTING_WEIGHTS: Weight[] = ['control', 'hit', 'peel', 'tap'];

/** Multiples of `step` from zero outward: 0, step, -step and so on. */
function listOffsets(step: number, stepCount: number): number[] {
  const magnitudes = Array.from(
    {length: stepCount},
    (_, index) => (index + 1) * step,
  );
  return [0, ...magnitudes.flatMap(magnitude => [magnitude, -magnitude])];
}

const HIT_OFFSETS = listOffsets(0.04, 7);
const FREEZE_OFFSETS = listOffsets(0.1, 1);

const HOUSE_TARGETS: Point[] = listOffsets(0.15, 11)
  .flatMap(x => listOffsets(0.4, 3).map(y => ({x, y})))
  .filter(target => getDistanceToButton(target) < RING_RADII.twelveFoot)
  .sort(
    (first, second) => getDistanceToButton(first) - getDistanceToButton(second),
  );

const GUARD_TARGETS: Point[] = listOffsets(1.05, 1).flatMap(x =>
  [3.3, 4.7].map(y => ({x, y})),
);

/** A freeze in front of `stone`, and a draw-weight bump through it. */
function listDrawTargets(stone: Point): Point[] {
  return FREEZE_OFFSETS.flatMap(offsetX =>
    [STONE_DIAMETER, -STONE_DIAMETER].map(offsetY => ({
      x: stone.x + offsetX,
      y: stone.y + offsetY,
    })),
  );
}

/** The line furthest from every stone, on which a stone can be thrown through for a blank. */
function findOpenLane(stones: readonly Point[]): Point {
  const lanes = listOffsets(0.3, 6);
  const clearances = lanes.map(x =>
    Math.min(...stones.map(stone => Math.abs(stone.x - x))),
  );
  return {x: lanes[clearances.indexOf(Math.max(...clearances))], y: 0};
}

function createRequests(
  weight: Weight,
  targets: Point[],
  isLeftHanded: boolean,
): ShotRequest[] {
  return targets
    .filter(({x, y}) => Math.abs(x) <= MAX_STONE_X && y <= MAX_STONE_Y)
    .flatMap(({x, y}) =>
      TURNS.map(turn => ({turn, isLeftHanded, weight, targetX: x, targetY: y})),
    );
}

/** The shots to consider, the plainest first, so that it wins a tie. */
export function listCandidateRequests(
  stones: readonly Point[],
  isLeftHanded: boolean,
): ShotRequest[] {
  const hitTargets = HIT_OFFSETS.flatMap(offset =>
    stones.map(({x, y}) => ({x: x + offset, y})),
  );
  return [
    ...createRequests(
      'draw',
      [...HOUSE_TARGETS, ...stones.flatMap(listDrawTargets)],
      isLeftHanded,
    ),
    ...createRequests('guard', GUARD_TARGETS, isLeftHanded),
    ...createRequests('peel', [findOpenLane(stones)], isLeftHanded),
    ...HITTING_WEIGHTS.flatMap(weight =>
      createRequests(weight, hitTargets, isLeftHanded),
    ),
  ];
}
