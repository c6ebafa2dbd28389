import type {Score} from 'domain/count';
import {getGameState, isLastStone} from 'domain/game';
import type {Situation, StoneColor} from 'domain/types';
import {getWinProbabilityAfterEnd} from './winProbability';

/** Orders the scores of a game that is already decided, too little to change a displayed percentage. */
const POINT_TIE_BREAK = 1e-6;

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
  return score => {
    const points = getSignedPoints(score, thrower);
    return score.scoringColor === 'measure'
      ? measureValue
      : getWinProbabilityAfterEnd(gameState, points) + POINT_TIE_BREAK * points;
  };
}
