import {isHittingWeight} from 'domain/calls';
import {calculateScore, type Score} from 'domain/count';
import {getDistance, type Point} from 'domain/sheet';
import type {SkillLevel} from 'domain/types';
import type {ShotPreview} from '../shots/preview';
import {playShot, type ShotOutcome} from '../shots/shot';
import {applyError, getErrorSample} from './deliveryError';
import {getSignedPoints} from './objective';
import type {Task} from './task';

export const DISTRIBUTION_SAMPLE_COUNT = 1000;
const SAMPLES_PER_YIELD = 10;
const SCATTER_SAMPLE_COUNT = 120;
const MAX_DRAW_ERROR_METERS = 0.6;

export interface OutcomeDistribution {
  /** Best for the thrower first. */
  scores: (Score & {probability: number})[];
  /** How often the shot comes off as called. */
  successRate: number;
  /** True when the error-free shot wrecks or is illegal, which makes `successRate` meaningless. */
  isCallFaulty: boolean;
  violationRate: number;
  /** Where the shooter rests, for a subset of the samples. */
  shooterPositions: Point[];
}

function isSameScore(first: Score, second: Score): boolean {
  return (
    first.scoringColor === second.scoringColor && first.count === second.count
  );
}

function hasCalledStones(
  {request, outcome: calledOutcome}: ShotPreview,
  {stones, shooter, violatedRule}: ShotOutcome,
): boolean {
  const isOnTarget =
    isHittingWeight(request.weight) ||
    (shooter !== null &&
      getDistance(shooter, {x: request.targetX, y: request.targetY}) <=
        MAX_DRAW_ERROR_METERS);
  return (
    isOnTarget &&
    !violatedRule &&
    stones.length === calledOutcome.stones.length &&
    stones.every((stone, index) => stone.id === calledOutcome.stones[index].id)
  );
}

export function* sampleOutcomes(
  shot: ShotPreview,
  skillLevel: SkillLevel,
): Task<OutcomeDistribution> {
  const {setup, delivery} = shot;
  const calledScore = calculateScore(shot.outcome.stones);
  const tallies: {score: Score; sampleCount: number}[] = [];
  const shooterPositions: Point[] = [];
  let successCount = 0;
  let violationCount = 0;

  for (let index = 0; index < DISTRIBUTION_SAMPLE_COUNT; index += 1) {
    const outcome = playShot(
      setup,
      applyError(delivery, getErrorSample(index), skillLevel),
    );
    const score = calculateScore(outcome.stones);
    const tally = tallies.find(candidate =>
      isSameScore(candidate.score, score),
    );
    if (tally) {
      tally.sampleCount += 1;
    } else {
      tallies.push({score, sampleCount: 1});
    }
    successCount +=
      isSameScore(score, calledScore) && hasCalledStones(shot, outcome) ? 1 : 0;
    violationCount += outcome.violatedRule ? 1 : 0;
    if (outcome.shooter && index < SCATTER_SAMPLE_COUNT) {
      shooterPositions.push(outcome.shooter);
    }
    if (index % SAMPLES_PER_YIELD === 0) {
      yield index / DISTRIBUTION_SAMPLE_COUNT;
    }
  }

  return {
    scores: tallies
      .map(({score, sampleCount}) => ({
        ...score,
        probability: sampleCount / DISTRIBUTION_SAMPLE_COUNT,
      }))
      .sort(
        (first, second) =>
          getSignedPoints(second, setup.thrower) -
          getSignedPoints(first, setup.thrower),
      ),
    successRate: successCount / DISTRIBUTION_SAMPLE_COUNT,
    isCallFaulty:
      shot.warning === 'wreck' || shot.outcome.violatedRule !== null,
    violationRate: violationCount / DISTRIBUTION_SAMPLE_COUNT,
    shooterPositions,
  };
}
