import {FULL_SHEET_REGION} from 'components/SheetDiagram/regions';
import {convertToSheet, type Viewport} from 'components/SheetDiagram/viewport';
import {clampValue, STONE_RADIUS, type Point} from 'domain/sheet';

/** The clearance, in points, between a revealed stone and the board's edge. */
const REVEAL_MARGIN = 56;

/** Centers the range when it is shorter than the view. */
function clampCenter(
  center: number,
  halfExtent: number,
  min: number,
  max: number,
): number {
  'worklet';
  const middle = (min + max) / 2;
  return clampValue(
    center,
    Math.min(middle, min + halfExtent),
    Math.max(middle, max - halfExtent),
  );
}

/** Stops the view from panning past the edges of the sheet. */
export function clampViewport(viewport: Viewport): Viewport {
  'worklet';
  const {width, height, scale, centerX, centerY} = viewport;
  const {halfWidth, minY, maxY} = FULL_SHEET_REGION;
  return {
    ...viewport,
    centerX: clampCenter(centerX, width / scale / 2, -halfWidth, halfWidth),
    centerY: clampCenter(centerY, height / scale / 2, minY, maxY),
  };
}

/** Pans so that the sheet's `position` is under the screen's `point`. */
export function anchorViewport(
  viewport: Viewport,
  position: Point,
  point: Point,
): Viewport {
  'worklet';
  const currentPosition = convertToSheet(viewport, point);
  return clampViewport({
    ...viewport,
    centerX: viewport.centerX + position.x - currentPosition.x,
    centerY: viewport.centerY + position.y - currentPosition.y,
  });
}

function getRevealingCenter(
  center: number,
  coordinate: number,
  viewLength: number,
  scale: number,
): number {
  const maxOffset = viewLength / scale / 2 - STONE_RADIUS;
  if (Math.abs(coordinate - center) <= maxOffset) {
    return center;
  }
  const offset = Math.max(0, maxOffset - REVEAL_MARGIN / scale);
  return clampValue(center, coordinate - offset, coordinate + offset);
}

/** Pans only along an axis on which a stone at `position` is off screen. */
export function revealPosition(viewport: Viewport, position: Point): Viewport {
  const {width, height, scale, centerX, centerY} = viewport;
  return {
    ...viewport,
    centerX: getRevealingCenter(centerX, position.x, width, scale),
    centerY: getRevealingCenter(centerY, position.y, height, scale),
  };
}
