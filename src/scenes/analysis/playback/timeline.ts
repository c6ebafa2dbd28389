import {clampValue, type Point} from 'domain/sheet';
import type {Keyframe, ShotPreview} from 'simulation';

const PLAYBACK_MS_PER_SECOND = 300;
const MIN_DURATION_MS = 1800;
const MAX_DURATION_MS = 4000;

export interface Timeline {
  /** In seconds since the release. */
  startTime: number;
  endTime: number;
  durationMs: number;
}

/** From the shooter's arrival at the hog line until the last stone stops. */
export function getTimeline({tracks}: ShotPreview): Timeline {
  const times = tracks.flatMap(track => track.keyframes.map(({time}) => time));
  const startTime = Math.min(...times);
  const endTime = Math.max(...times);
  const durationMs = clampValue(
    PLAYBACK_MS_PER_SECOND * (endTime - startTime),
    MIN_DURATION_MS,
    MAX_DURATION_MS,
  );
  return {startTime, endTime, durationMs};
}

export function interpolatePosition(
  keyframes: Keyframe[],
  time: number,
): Point {
  'worklet';
  const endIndex = keyframes.findIndex(keyframe => keyframe.time > time);
  if (endIndex <= 0) {
    return keyframes[endIndex === 0 ? 0 : keyframes.length - 1];
  }
  const start = keyframes[endIndex - 1];
  const end = keyframes[endIndex];
  const fraction = (time - start.time) / (end.time - start.time);
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
  };
}
