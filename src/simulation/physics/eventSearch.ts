// Finds a body's next event by conservative advancement: each step is the
// longest time in which a gap cannot close at the maximum acceleration. Friction
// only delays reaching a fixed obstacle, so against one the curl alone counts.
import {MAX_STONE_X, MIN_IN_PLAY_Y, STONE_DIAMETER} from 'domain/sheet';
import {advanceBody, type Body} from './body';
import {OFFSET_BIN_METERS} from './pathTable';
import type {IceModel} from './types';

const EVENT_GAP_METERS = 0.00005;
const MIN_CLOSING_METERS_PER_SECOND = 0.0001;
/** A stone's diameter, plus the error from the path's slope and the offset bins. */
const BROAD_PHASE_METERS = 0.33;

function getSafeInterval(
  gap: number,
  gapRate: number,
  maxAcceleration: number,
): number {
  return (
    (gapRate + Math.sqrt(gapRate * gapRate + 2 * maxAcceleration * gap)) /
    maxAcceleration
  );
}

/** Moves `body.eventTime` earlier if the body leaves the sheet before it. */
function searchExit(iceModel: IceModel, body: Body, startTime: number): void {
  const maxAcceleration = body.trajectory!.maxCurlAcceleration;
  let time = startTime;
  while (time < body.eventTime) {
    advanceBody(iceModel.rows, body, time);
    const leftGap = MAX_STONE_X + body.x;
    const rightGap = MAX_STONE_X - body.x;
    const backGap = body.y - MIN_IN_PLAY_Y;
    if (Math.min(leftGap, rightGap, backGap) < EVENT_GAP_METERS) {
      body.eventTime = time;
      body.contactBody = null;
      return;
    }
    time += Math.min(
      getSafeInterval(leftGap, body.velocityX, maxAcceleration),
      getSafeInterval(rightGap, -body.velocityX, maxAcceleration),
      getSafeInterval(backGap, body.velocityY, maxAcceleration),
    );
  }
}

/** Moves `body.eventTime` earlier if the body reaches `other` before it. */
export function searchContact(
  iceModel: IceModel,
  body: Body,
  other: Body,
  startTime: number,
): void {
  const isOtherMoving = other.trajectory !== null;
  const maxAcceleration = isOtherMoving
    ? iceModel.maxAcceleration *
      (body.timeScale * body.timeScale + other.timeScale * other.timeScale)
    : body.trajectory!.maxCurlAcceleration;
  // A moving body's trajectory is valid only until its own event.
  const endTime =
    isOtherMoving && other.eventTime < body.eventTime
      ? other.eventTime
      : body.eventTime;

  let time = startTime;
  while (time < endTime) {
    advanceBody(iceModel.rows, body, time);
    if (isOtherMoving) {
      advanceBody(iceModel.rows, other, time);
    }
    const deltaX = other.x - body.x;
    const deltaY = other.y - body.y;
    const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const gap = distance - STONE_DIAMETER;
    const gapRate =
      (deltaX * (other.velocityX - body.velocityX) +
        deltaY * (other.velocityY - body.velocityY)) /
      distance;
    const isTouching = gap < EVENT_GAP_METERS;
    if (isTouching && gapRate < -MIN_CLOSING_METERS_PER_SECOND) {
      body.eventTime = time;
      body.contactBody = other;
      return;
    }
    time += getSafeInterval(
      isTouching ? EVENT_GAP_METERS : gap,
      gapRate,
      maxAcceleration,
    );
  }
}

/** Sets the `eventTime` and `contactBody` of a moving body. */
export function scheduleNextEvent(
  iceModel: IceModel,
  body: Body,

  bodies: Body[],
  time: number,
): void {
  const {restX, restY, cosine, sine, curlSign, startTableX, restTime} =
    body.trajectory!;
  body.eventTime = restTime;
  body.contactBody = null;

  for (const other of bodies) {
    if (other === body || other.isRemoved) {
      continue;
    }
    if (other.trajectory === null) {
      // Broad phase: skip a stationary body that is far from the path in the table's axes.
      const deltaX = other.x - restX;
      const deltaY = other.y - restY;
      const tableX = cosine * deltaX + sine * deltaY;
      if (
        tableX > BROAD_PHASE_METERS ||
        tableX < startTableX - BROAD_PHASE_METERS
      ) {
        continue;
      }
      const pathY =
        iceModel.pathOffsets[
          tableX < 0 ? (-tableX / OFFSET_BIN_METERS) | 0 : 0
        ];
      const offset = curlSign * (cosine * deltaY - sine * deltaX) - pathY;
      if (offset > BROAD_PHASE_METERS || offset < -BROAD_PHASE_METERS) {
        continue;
      }
    }
    searchContact(iceModel, body, other, time);
  }
  searchExit(iceModel, body, time);
}
