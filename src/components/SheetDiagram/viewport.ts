import {
  BACK_BOARDS_Y,
  clampValue,
  HOG_LINE_Y,
  SHEET_HALF_WIDTH,
  type Point,
} from 'domain/sheet';
import type {Size} from '../hooks/useMeasuredSize';
import type {AxisSign} from './orientation';

/** A part of the sheet that is symmetric about the center line, in meters. */
export interface Region {
  halfWidth: number;
  minY: number;
  maxY: number;
}

/** Maps sheet meters to the points of a view. */
export interface Viewport extends Size {
  /** The sheet position at the center of the view. */
  centerX: number;
  centerY: number;
  axisSign: AxisSign;
  /** Points per meter. */
  scale: number;
}

export const FULL_SHEET_REGION: Region = {
  halfWidth: SHEET_HALF_WIDTH,
  minY: BACK_BOARDS_Y,
  maxY: HOG_LINE_Y + 0.1,
};
export const HOUSE_REGION: Region = {halfWidth: 2.05, minY: -2.05, maxY: 2.05};

const DIAGRAM_REGION: Region = {
  halfWidth: SHEET_HALF_WIDTH,
  minY: -2.2,
  maxY: 3,
};
const DIAGRAM_MARGIN_METERS = 0.5;

/** The house and tight guards, extended to include each of `positions`. */
export function getEnclosingRegion(positions: readonly Point[]): Region {
  const minY = Math.min(
    DIAGRAM_REGION.minY,
    ...positions.map(({y}) => y - DIAGRAM_MARGIN_METERS),
  );
  const maxY = Math.max(
    DIAGRAM_REGION.maxY,
    ...positions.map(({y}) => y + DIAGRAM_MARGIN_METERS),
  );
  return {
    halfWidth: SHEET_HALF_WIDTH,
    minY: Math.max(minY, FULL_SHEET_REGION.minY),
    maxY: Math.min(maxY, FULL_SHEET_REGION.maxY),
  };
}

export function getAspectRatio({halfWidth, minY, maxY}: Region): number {
  return (2 * halfWidth) / (maxY - minY);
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
