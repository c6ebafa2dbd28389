import {isInFreeGuardZone} from 'domain/guardRules';
import {
  getDistance,
  isInHouse,
  STONE_DIAMETER,
  STONE_RADIUS,
  type Point,
} from 'domain/sheet';
import type {SheetStone} from 'domain/types';
import {findInnermostRing, getGuardLane, type RingName} from 'domain/zones';
import {findStone, type ShotSetup} from './shot';
import type {ShotTrace} from './trace';

const MAX_FREEZE_DISTANCE_METERS = STONE_DIAMETER + 0.12;
/** A stone that moves less than this was only brushed. */
const MIN_DISPLACEMENT_METERS = 0.12;
/** A shooter that rests within this distance of its contact has not rolled. */
const MAX_STAY_DISTANCE_METERS = 0.35;

export type ShotKind =
  | `draw.${RingName}`
  | 'drawOutside'
  | 'centerGuard'
  | 'cornerGuard'
  | 'comeAround'
  | 'freeze'
  | 'throwThrough'
  | 'tapBack'
  | 'raise'
  | 'tick'
  | 'hitAndStay'
  | 'hitAndRoll'
  | 'hitAndRollOut'
  | 'peel'
  | 'doublePeel'
  | 'runback'
  | 'doubleTakeout'
  | 'tripleTakeout'
  | 'multipleTakeout'
  | 'ownTakeout';

function isFrozenTo(shooter: SheetStone, stone: SheetStone): boolean {
  return (
    shooter.color !== stone.color &&
    shooter.y - stone.y > STONE_RADIUS &&
    getDistance(shooter, stone) < MAX_FREEZE_DISTANCE_METERS
  );
}

function isCoveredBy(shooter: Point, stone: Point): boolean {
  return (
    isInFreeGuardZone(stone) &&
    stone.y > shooter.y &&
    Math.abs(stone.x - shooter.x) < STONE_RADIUS
  );
}

function classifyDraw(
  shooter: SheetStone | null,
  stones: SheetStone[],
): ShotKind {
  if (!shooter) {
    return 'throwThrough';
  }
  const ring = findInnermostRing(shooter);
  if (!ring) {
    return isInFreeGuardZone(shooter)
      ? `${getGuardLane(shooter)}Guard`
      : 'drawOutside';
  }
  if (stones.some(stone => isFrozenTo(shooter, stone))) {
    return 'freeze';
  }
  return stones.some(stone => isCoveredBy(shooter, stone))
    ? 'comeAround'
    : `draw.${ring}`;
}

function classifyTap(
  setup: ShotSetup,
  {outcome}: ShotTrace,
  struckStone: SheetStone,
): ShotKind {
  const restPosition = findStone(outcome.stones, struckStone.id);
  if (!restPosition) {
    return isInFreeGuardZone(struckStone) ? 'peel' : 'ownTakeout';
  }
  if (getDistance(restPosition, struckStone) < MIN_DISPLACEMENT_METERS) {
    return classifyDraw(outcome.shooter, outcome.stones);
  }
  if (!isInFreeGuardZone(struckStone)) {
    return 'tapBack';
  }
  return struckStone.color === setup.thrower && isInHouse(restPosition)
    ? 'raise'
    : 'tick';
}

function classifyMultipleTakeout(removedStones: SheetStone[]): ShotKind {
  if (removedStones.length === 2) {
    return removedStones.every(isInFreeGuardZone)
      ? 'doublePeel'
      : 'doubleTakeout';
  }
  return removedStones.length === 3 ? 'tripleTakeout' : 'multipleTakeout';
}

function classifySingleTakeout(
  removedStone: Point,
  shooter: Point | null,
  contactPosition: Point,
): ShotKind {
  if (!shooter) {
    return isInFreeGuardZone(removedStone) ? 'peel' : 'hitAndRollOut';
  }
  return getDistance(shooter, contactPosition) < MAX_STAY_DISTANCE_METERS
    ? 'hitAndStay'
    : 'hitAndRoll';
}

/** Names a legal shot by what it did, whatever was intended. */
export function classifyShot(setup: ShotSetup, trace: ShotTrace): ShotKind {
  const {outcome, firstContact, tracks} = trace;
  if (!firstContact) {
    return classifyDraw(outcome.shooter, setup.stones);
  }
  const struckStone = firstContact.stone;
  const removedStones = setup.stones.filter(
    stone =>
      stone.color !== setup.thrower && !findStone(outcome.stones, stone.id),
  );
  if (removedStones.length === 0) {
    return classifyTap(setup, trace, struckStone);
  }

  const canBeRunBack =
    struckStone.color === setup.thrower || isInFreeGuardZone(struckStone);
  const isDrivenOntoHouseStone = removedStones.some(
    stone =>
      isInHouse(stone) &&
      tracks.some(
        track =>
          track.stoneId === stone.id && track.strikerId === struckStone.id,
      ),
  );
  if (canBeRunBack && isDrivenOntoHouseStone) {
    return 'runback';
  }
  return removedStones.length > 1
    ? classifyMultipleTakeout(removedStones)
    : classifySingleTakeout(
        removedStones[0],
        outcome.shooter,
        firstContact.shooterPosition,
      );
}
