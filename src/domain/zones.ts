import {isInFreeGuardZone, isTouchingCenterLine} from './guardRules';
import {
  EPSILON_METERS,
  isInPlay,
  isTouchingRing,
  RING_RADII,
  STONE_RADIUS,
  type Point,
} from './sheet';

/** A stone on the tee line, to the displayed millimeter, is in the top half. */
const MIN_TOP_Y = -0.0005;
const MAX_CENTER_GUARD_X = 0.79;
const MIN_HALFWAY_GUARD_Y = 3.353;
const MIN_LONG_GUARD_Y = 4.877;

/** Innermost first. A biter touches the house with its center outside it. */
const HOUSE_RINGS = [
  {name: 'button', radius: RING_RADII.button},
  {name: 'fourFoot', radius: RING_RADII.fourFoot},
  {name: 'eightFoot', radius: RING_RADII.eightFoot},
  {name: 'twelveFoot', radius: RING_RADII.twelveFoot - STONE_RADIUS},
  {name: 'biter', radius: RING_RADII.twelveFoot},
] as const;

export type RingName = (typeof HOUSE_RINGS)[number]['name'];
type GuardLane = 'center' | 'corner';
type GuardDepth = 'tight' | 'halfway' | 'long';

type Zone =
  | `${'top' | 'back'}.${RingName}`
  | `${GuardLane}.${GuardDepth}`
  | 'outsideHouse'
  | 'outOfPlay';

export function findInnermostRing(position: Point): RingName | undefined {
  return HOUSE_RINGS.find(({radius}) => isTouchingRing(position, radius))?.name;
}

export function getGuardLane({x}: Point): GuardLane {
  return Math.abs(x) <= MAX_CENTER_GUARD_X + EPSILON_METERS
    ? 'center'
    : 'corner';
}

function getGuardDepth({y}: Point): GuardDepth {
  if (y < MIN_HALFWAY_GUARD_Y) {
    return 'tight';
  }
  return y < MIN_LONG_GUARD_Y ? 'halfway' : 'long';
}

export function getZone(position: Point): Zone {
  const ring = findInnermostRing(position);
  if (ring) {
    return `${position.y < MIN_TOP_Y ? 'back' : 'top'}.${ring}`;
  }
  if (isInFreeGuardZone(position)) {
    return `${getGuardLane(position)}.${getGuardDepth(position)}`;
  }
  return isInPlay(position) ? 'outsideHouse' : 'outOfPlay';
}

/** As the skip sees it. Null for a stone that touches the center line. */
export function getSide(position: Point): 'left' | 'right' | null {
  if (isTouchingCenterLine(position)) {
    return null;
  }
  return position.x < 0 ? 'left' : 'right';
}
