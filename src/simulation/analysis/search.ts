import {calculateScore} from 'domain/count';
import type {ShotKind} from '../shots/classify';
import {previewShot, type ShotPreview} from '../shots/preview';
import {playShot} from '../shots/shot';
import {listCandidateRequests} from './candidateRequests';
import {
  collectCandidates,
  type Candidate,
  type SearchProblem,
} from './candidates';
import {applyError, getErrorSample} from './deliveryError';
import {
  DISTRIBUTION_SAMPLE_COUNT,
  sampleOutcomes,
  type OutcomeDistribution,
} from './outcomeDistribution';
import {runSubtask, type Task} from './task';

const SUGGESTION_COUNT = 3;
/** Includes the error-free pass and the suggestions' own previews and distributions. */
const SIMULATION_BUDGET = 12_000;
const SAMPLES_PER_YIELD = 10;

/** After each round: how many candidates survive in all, and how many of one family. */
const ROUNDS = [
  {survivorCount: 200, familyLimit: 60},
  {survivorCount: 60, familyLimit: 20},
  {survivorCount: 18, familyLimit: 6},
  {survivorCount: SUGGESTION_COUNT, familyLimit: 1},
];

/** Between shots of nearly equal mean, prefers the one that is better when made. */
const ERROR_FREE_WEIGHT = 0.06;

export interface Suggestion {
  shot: ShotPreview;
  kind: ShotKind;
  distribution: OutcomeDistribution;
  expectedValue: number;
}

function* sampleCandidates(
  {setup, objective, skillLevel}: SearchProblem,
  candidates: Candidate[],
  simulationCount: number,
): Task<void> {
  const samplesPerCandidate = Math.floor(simulationCount / candidates.length);
  for (const [candidateIndex, candidate] of candidates.entries()) {
    for (let index = 0; index < samplesPerCandidate; index += 1) {
      const delivery = applyError(
        candidate.delivery,
        getErrorSample(candidate.sampleCount - 1),
        skillLevel,
      );
      candidate.valueSum += objective(
        calculateScore(playShot(setup, delivery).stones),
      );
      candidate.sampleCount += 1;
      if (index % SAMPLES_PER_YIELD === 0) {
        yield candidateIndex / candidates.length;
      }
    }
  }
}

function getRating({valueSum, sampleCount, errorFreeValue}: Candidate): number {
  return valueSum / sampleCount + ERROR_FREE_WEIGHT * errorFreeValue;
}

function selectSurvivors(
  candidates: Candidate[],
  {survivorCount, familyLimit}: (typeof ROUNDS)[number],
): Candidate[] {
  const familyCounts = new Map<string, number>();
  return candidates
    .sort((first, second) => getRating(second) - getRating(first))
    .filter(({family}) => {
      const familyCount = (familyCounts.get(family) ?? 0) + 1;
      familyCounts.set(family, familyCount);
      return familyCount <= familyLimit;
    })
    .slice(0, survivorCount);
}

/** Finds the best distinct shots by successive halving, the highest expected value first. */
export function* searchShots(problem: SearchProblem): Task<Suggestion[]> {
  const {setup, objective, skillLevel} = problem;
  const requests = listCandidateRequests(setup.stones, problem.isLeftHanded);
  const reservedCount =
    requests.length + SUGGESTION_COUNT * (DISTRIBUTION_SAMPLE_COUNT + 1);
  const simulationsPerRound =
    (SIMULATION_BUDGET - reservedCount) / ROUNDS.length;

  let progress = 0;
  function runStage<Result>(
    task: Task<Result>,
    simulationCount: number,
  ): Task<Result> {
    const start = progress;
    progress += simulationCount / SIMULATION_BUDGET;
    return runSubtask(task, start, progress);
  }

  let candidates = yield* runStage(
    collectCandidates(problem, requests),
    requests.length,
  );
  for (const round of ROUNDS) {
    yield* runStage(
      sampleCandidates(problem, candidates, simulationsPerRound),
      simulationsPerRound,
    );
    candidates = selectSurvivors(candidates, round);
  }

  const suggestions: Suggestion[] = [];
  for (const {request, kind} of candidates) {
    const shot = previewShot(setup, request);
    const distribution = yield* runStage(
      sampleOutcomes(shot, skillLevel),
      DISTRIBUTION_SAMPLE_COUNT,
    );
    const expectedValue = distribution.scores.reduce(
      (sum, score) => sum + score.probability * objective(score),
      0,
    );
    suggestions.push({shot, kind, distribution, expectedValue});
  }
  return suggestions.sort(
    (first, second) => second.expectedValue - first.expectedValue,
  );
}
