import {isHittingWeight} from 'domain/calls';
import {calculateScore} from 'domain/count';
import type {SkillLevel, Weight} from 'domain/types';
import {aimDelivery, type ShotRequest} from '../physics/aim';
import type {Delivery} from '../physics/types';
import {classifyShot, type ShotKind} from '../shots/classify';
import {findWarning} from '../shots/preview';
import type {ShotSetup} from '../shots/shot';
import {traceShot, type ShotTrace} from '../shots/trace';
import type {Objective} from './objective';
import type {Task} from './task';

export interface SearchProblem {
  setup: ShotSetup;
  objective: Objective;
  skillLevel: SkillLevel;
  isLeftHanded: boolean;
  isLastStone: boolean;
}

export interface Candidate {
  request: ShotRequest;
  delivery: Delivery;
  kind: ShotKind;
  /** Equal for shots that a skip would call the same idea. */
  family: string;
  errorFreeValue: number;
  valueSum: number;
  sampleCount: number;
}

/** Neighboring thicknesses of one hit differ in kind, but are the same throw. */
function getFamily(
  kind: ShotKind,
  weight: Weight,
  struckStoneId: string | undefined,
): string {
  if (weight === 'draw' && kind !== 'raise' && kind !== 'freeze') {
    return weight;
  }
  if (struckStoneId === undefined || kind === 'freeze') {
    return kind;
  }
  return `${kind === 'tapBack' || kind === 'raise' ? 'tap' : 'takeout'}:${struckStoneId}`;
}

/** At takeout weight, a contact that removes nothing is too thin to repeat. */
function isGraze(
  {stones}: ShotSetup,
  weight: Weight,
  {firstContact, outcome}: ShotTrace,
): boolean {
  const isTakeoutWeight = isHittingWeight(weight) && weight !== 'tap';
  return (
    isTakeoutWeight &&
    firstContact !== null &&
    outcome.stones.length - (outcome.shooter ? 1 : 0) === stones.length
  );
}

/** A shot that leaves the value unchanged must have another use in the end. */
function isUseful(
  kind: ShotKind,
  valueGain: number,
  isLastStone: boolean,
): boolean {
  if (valueGain !== 0) {
    return valueGain > 0;
  }
  return isLastStone
    ? kind === 'throwThrough'
    : !['throwThrough', 'drawOutside', 'ownTakeout', 'tick'].includes(kind);
}

/** Plays each request without error, and keeps those that are legal, on target and useful. */
export function* collectCandidates(
  {setup, objective, isLastStone}: SearchProblem,
  requests: ShotRequest[],
): Task<Candidate[]> {
  const currentValue = objective(calculateScore(setup.stones));
  const candidates: Candidate[] = [];
  for (const [index, request] of requests.entries()) {
    const delivery = aimDelivery(setup.iceModel, request);
    const trace = traceShot(setup, delivery, Infinity);
    const warning = findWarning(trace, request);
    const kind = classifyShot(setup, trace);
    const errorFreeValue = objective(calculateScore(trace.outcome.stones));
    const isPlayable =
      !trace.outcome.violatedRule &&
      (warning === null || warning === 'noContact');
    if (
      isPlayable &&
      !isGraze(setup, request.weight, trace) &&
      isUseful(kind, errorFreeValue - currentValue, isLastStone)
    ) {
      const family = getFamily(
        kind,
        request.weight,
        trace.firstContact?.stone.id,
      );
      candidates.push({
        request,
        delivery,
        kind,
        family,
        errorFreeValue,
        valueSum: errorFreeValue,
        sampleCount: 1,
      });
    }
    yield index / requests.length;
  }
  return candidates;
}
