import type {IceConditions} from 'domain/types';
import {solveDelivery, type ShotRequest} from './aim';
import {buildPathOffsets, buildPathTable, getDeceleration} from './pathTable';
import type {IceModel} from './types';

/** The solved coefficients of one ice, from which the others are scaled. */
const REFERENCE_ICE = {
  drawTimeSeconds: 14,
  curlMeters: 1.2,
  frictionScale: 0.9694,
  curlGain: 0.008764,
};
const FRICTION_TIME_EXPONENT = 2;
const CURL_TIME_EXPONENT = 2.75;
const CALIBRATION_PASS_COUNT = 3;
/** Covers the sideways acceleration of the curl. */
const ACCELERATION_MARGIN = 1.02;

const BUTTON_DRAW: ShotRequest = {
  turn: 'in',
  isLeftHanded: false,
  weight: 'draw',
  targetX: 0,
  targetY: 0,
};

/** Rescales the coefficients of `measuredIce` toward the `conditions`. */
function scaleCoefficients(
  measuredIce: typeof REFERENCE_ICE,
  conditions: IceConditions,
) {
  const timeRatio = measuredIce.drawTimeSeconds / conditions.drawTimeSeconds;
  const curlRatio = conditions.curlMeters / measuredIce.curlMeters;
  return {
    frictionScale:
      measuredIce.frictionScale * timeRatio ** FRICTION_TIME_EXPONENT,
    curlGain:
      measuredIce.curlGain * curlRatio * timeRatio ** CURL_TIME_EXPONENT,
  };
}

/** Solves for the ice on which a draw to the button has the given time and curl. */
export function createIceModel(conditions: IceConditions): IceModel {
  let coefficients = scaleCoefficients(REFERENCE_ICE, conditions);
  let table = buildPathTable(coefficients, conditions.curlMeters);
  for (let pass = 0; pass < CALIBRATION_PASS_COUNT; pass += 1) {
    const {hogToHogSeconds, broomX} = solveDelivery(table, BUTTON_DRAW);
    coefficients = scaleCoefficients(
      {...coefficients, drawTimeSeconds: hogToHogSeconds, curlMeters: broomX},
      conditions,
    );
    table = buildPathTable(coefficients, conditions.curlMeters);
  }
  return {
    ...coefficients,
    ...table,
    pathOffsets: buildPathOffsets(table.rows),
    maxAcceleration:
      ACCELERATION_MARGIN * getDeceleration(coefficients.frictionScale, 0),
  };
}

const MAX_CACHED_MODEL_COUNT = 4;
const modelCache = new Map<string, IceModel>();

/** A cached createIceModel, which costs as much as several hundred shots. */
export function getIceModel(conditions: IceConditions): IceModel {
  const key = `${conditions.drawTimeSeconds}:${conditions.curlMeters}`;
  let iceModel = modelCache.get(key);
  if (!iceModel) {
    if (modelCache.size === MAX_CACHED_MODEL_COUNT) {
      modelCache.clear();
    }
    iceModel = createIceModel(conditions);
    modelCache.set(key, iceModel);
  }
  return iceModel;
}
