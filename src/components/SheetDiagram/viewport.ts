import {clampValue, type Point} from 'domain/sheet';
import type {Size} from '../hooks/useMeasuredSize';
import type {AxisSign} from './orientation';
import {FULL_SHEET_REGION, type Region} from './regions';

/** Maps sheet meters to the points of a view. */
export interface Viewport extends Size {
  /** The sheet position at the center of the view. */
  centerX: number;
  centerY: number;
  axisSign: AxisSign;
  /** Points per meter. */
  scale: number;
}

/** Spare height is given to the hog-line side, where the guards are. */
export function fitViewport(
  {width, height}: Size,
  region: Region,
  axisSign: AxisSign,
): Viewport {
  const scale = Math.min(
    width / (2 * region.halfWidth),
    height / (region.maxY - region.minY),
  );
  const halfLength =
    Math.min(height / scale, FULL_SHEET_REGION.maxY - FULL_SHEET_REGION.minY) /
    2;
  const centerY = Math.min(
    region.minY + halfLength,
    FULL_SHEET_REGION.maxY - halfLength,
  );
  return {width, height, scale, centerX: 0, centerY, axisSign};
}

export function convertToScreen(viewport: Viewport, position: Point): Point {
  'worklet';
  const signedScale = viewport.axisSign * viewport.scale;
  return {
    x: viewport.width / 2 + (position.x - viewport.centerX) * signedScale,
    y: viewport.height / 2 - (position.y - viewport.centerY) * signedScale,
  };
}

export function convertToSheet(viewport: Viewport, point: Point): Point {
  'worklet';
  const signedScale = viewport.axisSign * viewport.scale;
  return {
    x: viewport.centerX + (point.x - viewport.width / 2) / signedScale,
    y: viewport.centerY - (point.y - viewport.height / 2) / signedScale,
  };
}

/** The transform that moves a view from the viewport's origin to `position`. */
export function getTranslation(
  viewport: Viewport,
  position: Point,
): [{translateX: number}, {translateY: number}] {
  'worklet';
  const {x, y} = convertToScreen(viewport, position);
  return [{translateX: x}, {translateY: y}];
}

/** Where an item grabbed at `grabPosition` is, with its grab offset, for a pointer kept in view. */
export function getDraggedPosition(
  viewport: Viewport,
  initialPosition: Point,
  grabPosition: Point,
  pointer: Point,
): Point {
  'worklet';
  const {x, y} = convertToSheet(viewport, {
    x: clampValue(pointer.x, 0, viewport.width),
    y: clampValue(pointer.y, 0, viewport.height),
  });
  return {
    x: initialPosition.x + x - grabPosition.x,
    y: initialPosition.y + y - grabPosition.y,
  };
}
