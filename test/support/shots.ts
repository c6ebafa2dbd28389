import type {Point} from 'domain/sheet';
import type {Turn, Weight} from 'domain/types';
import {createIceModel, previewFirstCall} from 'simulation';
import {buildRecord, type RecordOptions} from './records';

export type CallTuple = [
  weight: Weight,
  turn: Turn,
  targetX: number,
  targetY: number,
];

export const DEFAULT_ICE_MODEL = createIceModel({
  drawTimeSeconds: 14,
  curlMeters: 1.2,
});

export function createRequest(...[weight, turn, targetX, targetY]: CallTuple) {
  return {weight, turn, isLeftHanded: false, targetX, targetY};
}

export function previewRedCall(call: CallTuple, options: RecordOptions = {}) {
  return previewFirstCall(
    buildRecord({
      ...options,
      calls: [{thrower: 'red', ...createRequest(...call)}],
    }),
  )!;
}

/** Matches a position within 5 mm on each axis. */
export function matchPosition({x, y}: Point) {
  return expect.objectContaining({
    x: expect.closeTo(x, 2),
    y: expect.closeTo(y, 2),
  });
}
