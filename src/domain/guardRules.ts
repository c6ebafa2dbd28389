import {getScheduledStone} from './game';
import {
  EPSILON_METERS,
  isInHouse,
  isInPlay,
  STONE_RADIUS,
  type Point,
} from './sheet';
import type {
  Discipline,
  SheetStone,
  SituationRecord,
  StoneColor,
} from './types';

/** The last stone of an end that may not remove a protected stone. */
const LAST_RESTRICTED_STONE: Record<Discipline, number> = {
  fourPlayer: 5,
  mixedDoubles: 3,
};

export type GuardRule = 'freeGuardZone' | 'noTick' | 'mixedDoubles';

interface RuleContext {
  discipline: Discipline;
  /** No rule applies when this is null. */
  stoneNumber: number | null;
  /** When null, the guards of both colors are treated as opposing. */
  thrower: StoneColor | null;
}

export function isInFreeGuardZone(position: Point): boolean {
  return !isInHouse(position) && position.y > STONE_RADIUS + EPSILON_METERS;
}

export function isTouchingCenterLine(position: Point): boolean {
  return Math.abs(position.x) <= STONE_RADIUS + EPSILON_METERS;
}

/** The strictest rule that protects `stone` from the next delivery, or null. */
export function getProtectingRule(
  stone: SheetStone,
  {discipline, stoneNumber, thrower}: RuleContext,
): GuardRule | null {
  if (
    stoneNumber === null ||
    stoneNumber > LAST_RESTRICTED_STONE[discipline] ||
    !isInPlay(stone)
  ) {
    return null;
  }
  if (discipline === 'mixedDoubles') {
    return 'mixedDoubles';
  }
  if (stone.color === thrower || !isInFreeGuardZone(stone)) {
    return null;
  }
  return isTouchingCenterLine(stone) ? 'noTick' : 'freeGuardZone';
}

export function listProtectedStoneIds({
  situation,
  stones,
  calls,
}: SituationRecord): string[] {
  const context: RuleContext = {
    discipline: situation.discipline,
    stoneNumber: situation.nextStoneNumber,
    thrower:
      getScheduledStone(situation, 0)?.thrower ?? calls.at(0)?.thrower ?? null,
  };
  return stones
    .filter(stone => getProtectingRule(stone, context))
    .map(stone => stone.id);
}

/** The rule broken by leaving a stone protected by `rule` at `position`, which is undefined if removed. */
export function getViolatedRule(
  rule: GuardRule,
  position: Point | undefined,
): GuardRule | null {
  if (!position) {
    return rule === 'noTick' ? 'freeGuardZone' : rule;
  }
  const isStillCenterGuard =
    isTouchingCenterLine(position) && isInFreeGuardZone(position);
  return rule === 'noTick' && !isStillCenterGuard ? rule : null;
}
