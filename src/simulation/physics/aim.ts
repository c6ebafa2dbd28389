import {getRotation, isHittingWeight} from 'domain/calls';
import {HOG_LINE_Y} from 'domain/sheet';
import type {CallDetails} from 'domain/types';
import {
  advanceBody,
  createShooter,
  HACK_TO_RELEASE_METERS,
  RELEASE_Y,
} from './body';
import {
  findRowIndex,
  interpolateRow,
  type PathRow,
  type PathTable,
} from './pathTable';
import type {AimedDelivery, Delivery} from './types';

const HACK_Y = RELEASE_Y + HACK_TO_RELEASE_METERS;
const AIM_PASS_COUNT = 4;
const HOG_TIME_PASS_COUNT = 7;

/** How far past the tee line an unobstructed stone would slide. */
const OVERRUN_METERS = {tap: 3, control: 13, hit: 21, peel: 36};

export interface ShotRequest extends Pick<
  CallDetails,
  'turn' | 'isLeftHanded' | 'weight'
> {
  targetX: number;
  targetY: number;
}

function getRowAtLength(
  {rows, remainingLengths}: PathTable,
  remainingLength: number,
): PathRow {
  return interpolateRow(
    rows,
    findRowIndex(remainingLengths, Math.max(0, remainingLength)),
  );
}

/** A guard or draw stops at the target, and any other weight passes through it. */
export function aimDelivery(table: PathTable, request: ShotRequest): Delivery {
  const {weight, targetX, targetY} = request;
  const rotation = getRotation(request);
  const curlSign = rotation === 'counterclockwise' ? 1 : -1;
  const targetDistance = Math.hypot(targetX, HACK_Y - targetY);
  const bearing = Math.atan2(targetX, HACK_Y - targetY);

  let pathLength = targetDistance - HACK_TO_RELEASE_METERS;
  let releaseAngleRadians = bearing;
  let releaseSpeed = 0;
  for (let pass = 0; pass < AIM_PASS_COUNT; pass += 1) {
    const lengthToRest = isHittingWeight(weight)
      ? RELEASE_Y + OVERRUN_METERS[weight]
      : pathLength;
    const start = getRowAtLength(table, lengthToRest);
    const end = getRowAtLength(table, lengthToRest - pathLength);
    const chordX = end.x - start.x;
    const chordY = end.y - start.y;
    // The end of the segment as seen from the hack, along and across the line of delivery.
    const forwardDistance =
      (chordX * start.velocityX + chordY * start.velocityY) / start.speed +
      HACK_TO_RELEASE_METERS / Math.cos(releaseAngleRadians);
    const lateralDistance =
      (chordY * start.velocityX - chordX * start.velocityY) / start.speed;

    releaseSpeed = start.speed;
    releaseAngleRadians =
      bearing - curlSign * Math.atan2(lateralDistance, forwardDistance);
    pathLength += targetDistance - Math.hypot(forwardDistance, lateralDistance);
  }
  return {releaseSpeed, releaseAngleRadians, rotation};
}

/** Solves by Newton's method. */
function findHogToHogSeconds(table: PathTable, delivery: Delivery): number {
  const shooter = createShooter(table, delivery);
  let time = 0;
  for (let pass = 0; pass < HOG_TIME_PASS_COUNT; pass += 1) {
    advanceBody(table.rows, shooter, time);
    time += (HOG_LINE_Y - shooter.y) / shooter.velocityY;
  }
  return time;
}

/** The delivery for a call, with the broom and time that a skip would give. */
export function solveDelivery(
  table: PathTable,
  request: ShotRequest,
): AimedDelivery {
  const delivery = aimDelivery(table, request);
  return {
    ...delivery,
    broomX: HACK_Y * Math.tan(delivery.releaseAngleRadians),
    hogToHogSeconds: findHogToHogSeconds(table, delivery),
  };
}
