import {getDistance, STONE_RADIUS, type Point} from 'domain/sheet';
import {sizes} from 'theme';
import {convertToSheet, type Viewport} from './viewport';

const TOUCH_RADIUS = sizes.touchTarget / 2;

/** A pointer that moves less than this many points has tapped, not dragged. */
export const TAP_SLOP = 7;

/** Touch areas overlap when stones are small, so the nearest stone wins. */
export function findTouchedStone<Item extends Point>(
  viewport: Viewport,
  stones: readonly Item[],
  touchPoint: Point,
): Item | null {
  'worklet';
  const touchPosition = convertToSheet(viewport, touchPoint);
  let nearestStone: Item | null = null;
  let maxDistance = Math.max(STONE_RADIUS, TOUCH_RADIUS / viewport.scale);
  for (const stone of stones) {
    const distance = getDistance(stone, touchPosition);
    if (distance <= maxDistance) {
      nearestStone = stone;
      maxDistance = distance;
    }
  }
  return nearestStone;
}
