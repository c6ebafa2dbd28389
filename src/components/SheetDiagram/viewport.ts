import {
  BACK_BOARDS_Y,
  HOG_LINE_Y,
  SHEET_HALF_WIDTH,
  type Point,
} from 'domain/sheet';
import type {Size} from '../hooks/useMeasuredSize';

/** A part of the sheet that is symmetric about the center line, in meters. */
export interface Region {
  halfWidth: number;
  minY: number;
  maxY: number;
}

/** Maps sheet meters to the points of a view. */
export interface Viewport extends Size {
  /** The sheet position at the center of the view. */
  center: Point;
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
export function fitViewport({width, height}: Size, region: Region): Viewport {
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
  return {width, height, scale, center: {x: 0, y: centerY}};
}

export function convertToScreen(
  {width, height, center, scale}: Viewport,
  position: Point,
): Point {
  'worklet';
  return {
    x: width / 2 + (position.x - center.x) * scale,
    y: height / 2 - (position.y - center.y) * scale,
  };
}

export function convertToSheet(
  {width, height, center, scale}: Viewport,
  point: Point,
): Point {
  'worklet';
  return {
    x: center.x + (point.x - width / 2) / scale,
    y: center.y - (point.y - height / 2) / scale,
  };
}
