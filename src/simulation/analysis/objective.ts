import type {Score} from 'domain/count';
import {getGameState, isLastStone} from 'domain/game';
import type {Situation, StoneColor} from 'domain/types';
import {getWinProbabilityAfterEnd} from './winProbability';

/** The value, to the thrower, of the score that a shot leaves. */
export type Objective = (score: Score) => number;

/** Positive when `color` scores. */
export function getSignedPoints(
  {scoringColor, count}: Score,
  color: StoneColor,
): number {
  return scoringColor === color ? count : -count;
}

export function isRankedByWinProbability(
  situation: Situation,
  callIndex: number,
): boolean {
  return (
    isLastStone(situation, callIndex) &&
    getGameState(situation, situation.ownColor) !== null
  );
}

/** Win probability for the last stone of an end, and otherwise points. */
export function createObjective(
  situation: Situation,
  callIndex: number,
  thrower: StoneColor,
): Objective {
  const gameState = isLastStone(situation, callIndex)
    ? getGameState(situation, thrower)
    : null;
  if (!gameState) {
    return score => getSignedPoints(score, thrower);
  }
  const measureValue =
    (getWinProbabilityAfterEnd(gameState, 1) +
      getWinProbabilityAfterEnd(gameState, -1)) /
    2;
  return score =>
    score.scoringColor === 'measure'
      ? measureValue
      : getWinProbabilityAfterEnd(gameState, getSignedPoints(score, thrower));
}
