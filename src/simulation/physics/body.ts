import {
  findRowIndex,
  interpolateRow,
  ROW_INTERVAL_SECONDS,
  type PathRow,
  type PathTable,
} from './pathTable';
import type {Delivery} from './types';

/** The near hog line. */
export const RELEASE_Y = 28.346;
export const HACK_TO_RELEASE_METERS = 10.059;

const RELEASE_SPIN_RADIANS_PER_SECOND = 1.1;
export const STRUCK_TIME_SCALE = 1.33;

/** Places the path table on the sheet. */
export interface Trajectory {
  restX: number;
  restY: number;
  restTime: number;
  /** Of the rotation from the table's axes to the sheet's. */
  cosine: number;
  sine: number;
  /** -1 mirrors the table, for a clockwise stone. */
  curlSign: number;
  rowsPerSecond: number;
  /** The table's x at the start of the trajectory. */
  startTableX: number;
  /** Bounds the sideways acceleration, in m/s². */
  maxCurlAcceleration: number;
}

/** A stone during one simulation. Mutable, because the inner loop must not allocate. */
export interface Body {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
  /** In rad/s, positive counterclockwise. */
  angularVelocity: number;
  /** The stone follows the path of one slower by this factor, faster by this factor. */
  timeScale: number;
  /** Null at rest. */
  trajectory: Trajectory | null;
  isRemoved: boolean;
  /** The body that first set this one moving. */
  striker: Body | null;
  /** When a moving body next stops, leaves the sheet or reaches `contactBody`. */
  eventTime: number;
  contactBody: Body | null;
}

export function createBody(x: number, y: number): Body {
  return {
    velocityX: 0,
    velocityY: 0,
    angularVelocity: 0,
    trajectory: null,
    isRemoved: false,
    striker: null,
    eventTime: 0,
    contactBody: null,
    timeScale: STRUCK_TIME_SCALE,
    x,
    y,
  };
}

/** The trajectory that continues from the body's position, velocity and spin at `time`. */
export function createTrajectory(
  table: PathTable,
  body: Body,
  time: number,
): Trajectory {
  const {velocityX, velocityY, timeScale} = body;
  const speed = Math.sqrt(velocityX * velocityX + velocityY * velocityY);
  const rowIndex = findRowIndex(table.speeds, speed / timeScale);
  const row = interpolateRow(table.rows, rowIndex);
  const curlSign = body.angularVelocity < 0 ? -1 : 1;
  const tableY = curlSign * row.y;
  const tableVelocityY = curlSign * row.velocityY;

  const dotProduct = row.velocityX * velocityX + tableVelocityY * velocityY;
  const crossProduct = row.velocityX * velocityY - tableVelocityY * velocityX;
  const magnitude = Math.sqrt(
    dotProduct * dotProduct + crossProduct * crossProduct,
  );
  // A body with no speed has no direction, and any rotation leaves it in place.
  const cosine = magnitude > 0 ? dotProduct / magnitude : 1;
  const sine = magnitude > 0 ? crossProduct / magnitude : 0;
  const rowsPerSecond = timeScale / ROW_INTERVAL_SECONDS;
  return {
    restX: body.x - (cosine * row.x - sine * tableY),
    restY: body.y - (sine * row.x + cosine * tableY),
    restTime: time + rowIndex / rowsPerSecond,
    cosine,
    sine,
    curlSign,
    rowsPerSecond,
    startTableX: row.x,
    maxCurlAcceleration: speed * timeScale * table.maxHeadingRate,
  };
}

export function createShooter(
  table: PathTable,
  {releaseSpeed, releaseAngleRadians, rotation}: Delivery,
): Body {
  const shooter = createBody(
    HACK_TO_RELEASE_METERS * Math.tan(releaseAngleRadians),
    RELEASE_Y,
  );
  shooter.velocityX = releaseSpeed * Math.sin(releaseAngleRadians);
  shooter.velocityY = -releaseSpeed * Math.cos(releaseAngleRadians);
  shooter.angularVelocity =
    (rotation === 'clockwise' ? -1 : 1) * RELEASE_SPIN_RADIANS_PER_SECOND;
  shooter.timeScale = 1;
  shooter.trajectory = createTrajectory(table, shooter, 0);
  return shooter;
}

/** Sets a moving body's position and velocity to those at `time`. */
export function advanceBody(rows: PathRow[], body: Body, time: number): void {
  if (body.trajectory === null) {
    return;
  }
  const {restX, restY, restTime, cosine, sine, curlSign, rowsPerSecond} =
    body.trajectory;
  const rowIndex = time < restTime ? (restTime - time) * rowsPerSecond : 0;

  // interpolateRow would allocate a row at each step of the event search.
  const startIndex = rowIndex | 0;
  const fraction = rowIndex - startIndex;
  const start = rows[startIndex];
  const end = rows[startIndex + 1];
  const x = start.x + fraction * (end.x - start.x);
  const y = curlSign * (start.y + fraction * (end.y - start.y));
  const velocityX =
    start.velocityX + fraction * (end.velocityX - start.velocityX);
  const velocityY =
    curlSign * (start.velocityY + fraction * (end.velocityY - start.velocityY));

  body.x = restX + cosine * x - sine * y;
  body.y = restY + sine * x + cosine * y;
  body.velocityX = body.timeScale * (cosine * velocityX - sine * velocityY);
  body.velocityY = body.timeScale * (sine * velocityX + cosine * velocityY);
}
