import {getStoneNumber} from 'domain/game';
import {
  getProtectingRule,
  getViolatedRule,
  type GuardRule,
} from 'domain/guardRules';
import {isInPlay} from 'domain/sheet';
import type {
  CallDetails,
  SheetStone,
  Situation,
  StoneColor,
} from 'domain/types';
import type {ShotRequest} from '../physics/aim';
import {getIceModel} from '../physics/ice';
import {
  simulateDelivery,
  type EventListener,
} from '../physics/simulateDelivery';
import type {Delivery, IceModel} from '../physics/types';

/** Everything about a shot except how it is thrown. */
export interface ShotSetup {
  iceModel: IceModel;
  stones: SheetStone[];
  thrower: StoneColor;
  shooterId: string;
  protections: {stoneId: string; rule: GuardRule}[];
}

export interface ShotOutcome {
  /** Includes the shooter. After a violation, these are the setup's stones. */
  stones: SheetStone[];
  shooter: SheetStone | null;
  violatedRule: GuardRule | null;
}

export function createShotSetup(
  situation: Situation,
  stones: readonly SheetStone[],
  callIndex: number,
  thrower: StoneColor,
): ShotSetup {
  const ruleContext = {
    discipline: situation.discipline,
    stoneNumber: getStoneNumber(situation, callIndex),
    thrower,
  };
  return {
    iceModel: getIceModel(situation),
    stones: stones.filter(isInPlay),
    thrower,
    shooterId: `shooter-${callIndex}`,
    protections: stones.flatMap(stone => {
      const rule = getProtectingRule(stone, ruleContext);
      return rule ? [{stoneId: stone.id, rule}] : [];
    }),
  };
}

/** Null for a call without a target, which cannot be simulated. */
export function getShotRequest({
  turn,
  isLeftHanded,
  weight,
  targetX,
  targetY,
}: Pick<CallDetails, keyof ShotRequest>): ShotRequest | null {
  return targetX === null || targetY === null
    ? null
    : {turn, isLeftHanded, weight, targetX, targetY};
}

export function findStone(
  stones: readonly SheetStone[],
  stoneId: string,
): SheetStone | undefined {
  return stones.find(stone => stone.id === stoneId);
}

/** Simulates a delivery and applies the guard rules to its result. */
export function playShot(
  setup: ShotSetup,
  delivery: Delivery,
  onEvent?: EventListener,
): ShotOutcome {
  const {stones, shooter: position} = simulateDelivery(
    setup.iceModel,
    setup.stones,
    delivery,
    onEvent,
  );
  for (const {stoneId, rule} of setup.protections) {
    const violatedRule = getViolatedRule(rule, findStone(stones, stoneId));
    if (violatedRule) {
      return {stones: setup.stones, shooter: null, violatedRule};
    }
  }
  const shooter = position && {
    id: setup.shooterId,
    color: setup.thrower,
    x: position.x,
    y: position.y,
  };
  if (shooter) {
    stones.push(shooter);
  }
  return {stones, shooter, violatedRule: null};
}
