import {
  BACK_BOARDS_Y,
  HOG_LINE_Y,
  isInPlay,
  SHEET_HALF_WIDTH,
  type Point,
} from 'domain/sheet';
import type {ShotPreview} from 'simulation';

/** A part of the sheet that is symmetric about the center line, in meters. */
export interface Region {
  halfWidth: number;
  minY: number;
  maxY: number;
}

const HOG_LINE_WIDTH = 0.1;
const MARGIN_METERS = 0.45;

export const FULL_SHEET_REGION: Region = {
  halfWidth: SHEET_HALF_WIDTH,
  minY: BACK_BOARDS_Y,
  maxY: HOG_LINE_Y + HOG_LINE_WIDTH,
};
export const IN_PLAY_REGION: Region = {...FULL_SHEET_REGION, minY: -2.15};
export const HOUSE_REGION: Region = {halfWidth: 2.05, minY: -2.05, maxY: 2.05};

/** The house, extended to include every stone in play and the target of each shot. */
export function getDiagramRegion(
  stones: readonly Point[],
  shots: (ShotPreview | undefined)[],
): Region {
  const targets = shots.flatMap(shot => (shot ? [shot.markerPosition] : []));
  const minY = Math.min(
    IN_PLAY_REGION.minY,
    ...targets.map(({y}) => y - MARGIN_METERS),
  );
  const maxY =
    Math.max(
      HOUSE_REGION.maxY,
      ...[...stones.filter(isInPlay), ...targets].map(({y}) => y),
    ) + MARGIN_METERS;
  return {
    halfWidth: SHEET_HALF_WIDTH,
    minY: Math.max(minY, FULL_SHEET_REGION.minY),
    maxY: Math.min(maxY, FULL_SHEET_REGION.maxY),
  };
}

export function getAspectRatio({halfWidth, minY, maxY}: Region): number {
  return (2 * halfWidth) / (maxY - minY);
}
