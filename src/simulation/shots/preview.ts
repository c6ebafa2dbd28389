import {getDistance, STONE_DIAMETER, type Point} from 'domain/sheet';
import {solveDelivery, type ShotRequest} from '../physics/aim';
import type {AimedDelivery} from '../physics/types';
import {classifyShot, type ShotKind} from './classify';
import type {ShotSetup} from './shot';
import {traceShot, type ShotTrace} from './trace';

/** A stone this close to the target is one that the call means to reach. */
const INTENDED_CONTACT_METERS = STONE_DIAMETER + 0.1;

export type ShotWarning = 'wreck' | 'unreachable' | 'noContact';

/** A traced shot, with everything needed to draw, play and describe it. */
export interface ShotPreview extends ShotTrace {
  setup: ShotSetup;
  request: ShotRequest;
  delivery: AimedDelivery;
  /** Where the shooter meets the intended stone, or else the target. */
  markerPosition: Point;
  /** Null after a rule violation. */
  kind: ShotKind | null;
  warning: ShotWarning | null;
}

export function findWarning(
  {firstContact, outcome, tracks}: ShotTrace,
  request: ShotRequest,
): ShotWarning | null {
  const target = {x: request.targetX, y: request.targetY};
  if (firstContact) {
    const isBeforeTarget = firstContact.shooterPosition.y > target.y;
    return isBeforeTarget &&
      getDistance(firstContact.stone, target) > INTENDED_CONTACT_METERS
      ? 'wreck'
      : null;
  }
  if (outcome.shooter) {
    return null;
  }
  const hasPassedTarget = tracks[0].keyframes.some(
    ({y}) => y < target.y - STONE_DIAMETER,
  );
  return hasPassedTarget ? 'noContact' : 'unreachable';
}

export function previewShot(
  setup: ShotSetup,
  request: ShotRequest,
  delivery: AimedDelivery = solveDelivery(setup.iceModel, request),
): ShotPreview {
  const trace = traceShot(setup, delivery);
  const {firstContact, outcome} = trace;
  const target = {x: request.targetX, y: request.targetY};
  const isTargetOnStone =
    firstContact !== null &&
    getDistance(firstContact.stone, target) < STONE_DIAMETER;
  return {
    ...trace,
    setup,
    request,
    delivery,
    markerPosition: isTargetOnStone ? firstContact.shooterPosition : target,
    kind: outcome.violatedRule ? null : classifyShot(setup, trace),
    warning: findWarning(trace, request),
  };
}
