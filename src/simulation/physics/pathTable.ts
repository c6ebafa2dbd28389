// Every stone on one ice follows the same curve to rest, so the curve is
// integrated once and then mirrored, rotated and translated onto each stone.

export const ROW_INTERVAL_SECONDS = 0.05;
export const OFFSET_BIN_METERS = 0.05;
const MAX_SPEED_METERS_PER_SECOND = 4.5;

const GRAVITY_METERS_PER_SECOND_SQUARED = 9.80665;

// The friction law of DigitalCurling3's FCV1 simulator.
const BASE_FRICTION = 0.00626286;
const LOW_SPEED_FRICTION_METERS_PER_SECOND = 0.00200985;
const FRICTION_OFFSET_METERS_PER_SECOND = 0.06385782;

const CURL_SPEED_EXPONENT = -1.75;
/** Without this floor the heading diverges as the stone stops. */
const MIN_CURL_SPEED_METERS_PER_SECOND = 0.5;
/** Keeps the path near the table's x axis, so that y is a function of x. */
const FINAL_HEADING_RADIANS_PER_CURL_METER = 0.17;

/** The state of a counterclockwise stone that travels toward +x and rests at the origin. */
export interface PathRow {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
  speed: number;
  remainingLength: number;
}

export interface PathTable {
  rows: PathRow[];
  /** Two columns of `rows`, for findRowIndex. */
  speeds: number[];
  remainingLengths: number[];
  /** In rad/s. */
  maxHeadingRate: number;
}

export interface IceCoefficients {
  frictionScale: number;
  curlGain: number;
}

/** In m/s². */
export function getDeceleration(frictionScale: number, speed: number): number {
  const friction =
    BASE_FRICTION +
    LOW_SPEED_FRICTION_METERS_PER_SECOND /
      (speed + FRICTION_OFFSET_METERS_PER_SECOND);
  return frictionScale * GRAVITY_METERS_PER_SECOND_SQUARED * friction;
}

/** In rad/s. */
function getHeadingRate(curlGain: number, speed: number): number {
  return (
    curlGain *
    Math.max(speed, MIN_CURL_SPEED_METERS_PER_SECOND) ** CURL_SPEED_EXPONENT
  );
}

/** Integrates backward from rest by the midpoint rule: row i is i intervals before rest. */
export function buildPathTable(
  {frictionScale, curlGain}: IceCoefficients,
  curlMeters: number,
): PathTable {
  let row: PathRow = {
    x: 0,
    y: 0,
    velocityX: 0,
    velocityY: 0,
    speed: 0,
    remainingLength: 0,
  };
  let heading = FINAL_HEADING_RADIANS_PER_CURL_METER * curlMeters;
  const rows = [row];

  while (row.speed < MAX_SPEED_METERS_PER_SECOND) {
    const midpointSpeed =
      row.speed +
      (getDeceleration(frictionScale, row.speed) * ROW_INTERVAL_SECONDS) / 2;
    const headingRate = getHeadingRate(curlGain, midpointSpeed);
    const midpointHeading = heading - (headingRate * ROW_INTERVAL_SECONDS) / 2;
    const length = midpointSpeed * ROW_INTERVAL_SECONDS;
    const speed =
      row.speed +
      getDeceleration(frictionScale, midpointSpeed) * ROW_INTERVAL_SECONDS;
    heading -= headingRate * ROW_INTERVAL_SECONDS;
    row = {
      x: row.x - length * Math.cos(midpointHeading),
      y: row.y - length * Math.sin(midpointHeading),
      velocityX: speed * Math.cos(heading),
      velocityY: speed * Math.sin(heading),
      speed,
      remainingLength: row.remainingLength + length,
    };
    rows.push(row);
  }
  return {
    rows,
    speeds: rows.map(({speed}) => speed),
    remainingLengths: rows.map(({remainingLength}) => remainingLength),
    maxHeadingRate: getHeadingRate(curlGain, 0),
  };
}

/** Element i is the path's y in the middle of the i-th bin of x before the rest point. */
export function buildPathOffsets(rows: PathRow[]): number[] {
  const offsets: number[] = [];
  let x = -OFFSET_BIN_METERS / 2;
  for (let index = 1; index < rows.length; index += 1) {
    const start = rows[index - 1];
    const end = rows[index];
    for (; x > end.x; x -= OFFSET_BIN_METERS) {
      offsets.push(
        start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x),
      );
    }
  }
  return offsets;
}

/** `rowIndex` is fractional, from 0 up to but excluding the last row. */
export function interpolateRow(rows: PathRow[], rowIndex: number): PathRow {
  const fraction = rowIndex % 1;
  const start = rows[rowIndex - fraction];
  const end = rows[rowIndex - fraction + 1];
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
    velocityX: start.velocityX + fraction * (end.velocityX - start.velocityX),
    velocityY: start.velocityY + fraction * (end.velocityY - start.velocityY),
    speed: start.speed + fraction * (end.speed - start.speed),
    remainingLength:
      start.remainingLength +
      fraction * (end.remainingLength - start.remainingLength),
  };
}

/** The fractional row at which `column` equals `value`, clamped to the table. */
export function findRowIndex(column: number[], value: number): number {
  let low = 0;
  let high = column.length - 2;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (column[middle] <= value) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return value > column[high]
    ? high
    : low + (value - column[low]) / (column[high] - column[low]);
}
