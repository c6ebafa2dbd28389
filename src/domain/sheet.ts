// Lengths are in meters. The origin is the center of the button, +x is the
// skip's right and +y points toward the hog line. The functions are worklets
// because the board calls them on the UI thread during a drag.

export interface Point {
  x: number;
  y: number;
}

export const RING_RADII = {
  twelveFoot: 1.829,
  eightFoot: 1.219,
  fourFoot: 0.61,
  button: 0.152,
} as const;

export const STONE_RADIUS = 0.145;
export const STONE_DIAMETER: number = 2 * STONE_RADIUS;
export const SHEET_HALF_WIDTH = 2.375;
export const HOG_LINE_Y = 6.401;
export const BACK_LINE_Y = -1.829;
export const BACK_BOARDS_Y = -3.658;

/** Limits on a stone's center that keep the whole stone on the sheet. */
export const MAX_STONE_X: number = SHEET_HALF_WIDTH - STONE_RADIUS;
export const MAX_STONE_Y: number = HOG_LINE_Y - STONE_RADIUS;
export const MIN_STONE_Y: number = BACK_BOARDS_Y + STONE_RADIUS;

/** A stone is out of play only when all of it is behind the back line. */
export const MIN_IN_PLAY_Y: number = BACK_LINE_Y - STONE_RADIUS;

/** Absorbs IEEE 754 error at a boundary: 0.69 - 0.4 < 0.29 is true. */
export const EPSILON_METERS = 1e-9;

/** A stone whose center is within this distance of the button touches the house. */
export const MAX_HOUSE_DISTANCE: number =
  RING_RADII.twelveFoot + STONE_RADIUS + EPSILON_METERS;

export function getDistance(first: Point, second: Point): number {
  'worklet';
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getDistanceToButton({x, y}: Point): number {
  'worklet';
  return Math.sqrt(x * x + y * y);
}

export function isInPlay(position: Point): boolean {
  'worklet';
  return position.y >= MIN_IN_PLAY_Y - EPSILON_METERS;
}

export function isTouchingRing(position: Point, ringRadius: number): boolean {
  'worklet';
  const edgeDistance = getDistanceToButton(position) - STONE_RADIUS;
  return edgeDistance <= ringRadius + EPSILON_METERS;
}

/** The twelve-foot ends at the back line, so a stone in the house is in play. */
export function isInHouse(position: Point): boolean {
  'worklet';
  return getDistanceToButton(position) <= MAX_HOUSE_DISTANCE;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampToSheet({x, y}: Point): Point {
  'worklet';
  return {
    x: clampValue(x, -MAX_STONE_X, MAX_STONE_X),
    y: clampValue(y, MIN_STONE_Y, MAX_STONE_Y),
  };
}
