import {getOpposingColor} from './stones';
import type {Discipline, Situation, StoneColor} from './types';

export const STONES_PER_END: Record<Discipline, number> = {
  fourPlayer: 16,
  mixedDoubles: 10,
};

const PLAYERS = ['lead', 'second', 'third', 'fourth'] as const;
const STONES_PER_PLAYER_PAIR = 4;

export interface ScheduledStone {
  stoneNumber: number;
  /** Null when the hammer is unknown. */
  thrower: StoneColor | null;
  /** Null in mixed doubles. */
  player: (typeof PLAYERS)[number] | null;
}

/** Null when the situation has no stone number. May be past the end's last stone. */
export function getStoneNumber(
  {nextStoneNumber}: Situation,
  callIndex: number,
): number | null {
  return nextStoneNumber === null ? null : nextStoneNumber + callIndex;
}

/** True when every stone of the end is thrown before the call at `callIndex`. */
export function isEndComplete(
  situation: Situation,
  callIndex: number,
): boolean {
  return (
    (getStoneNumber(situation, callIndex) ?? 0) >
    STONES_PER_END[situation.discipline]
  );
}

export function isLastStone(situation: Situation, callIndex: number): boolean {
  return (
    getStoneNumber(situation, callIndex) ===
    STONES_PER_END[situation.discipline]
  );
}

export function getScheduledStone(
  situation: Situation,
  callIndex: number,
): ScheduledStone | null {
  const stoneNumber = getStoneNumber(situation, callIndex);
  if (stoneNumber === null || isEndComplete(situation, callIndex)) {
    return null;
  }
  const {hammer, discipline} = situation;
  const player =
    discipline === 'fourPlayer'
      ? PLAYERS[Math.floor((stoneNumber - 1) / STONES_PER_PLAYER_PAIR)]
      : null;
  if (hammer === 'unknown') {
    return {stoneNumber, thrower: null, player};
  }
  return {
    stoneNumber,
    thrower: stoneNumber % 2 === 0 ? hammer : getOpposingColor(hammer),
    player,
  };
}

export function isExtraEnd({endNumber, scheduledEndCount}: Situation): boolean {
  return endNumber > scheduledEndCount;
}

/** Includes the current end; an extra end counts as 1. */
export function countRemainingEnds({
  endNumber,
  scheduledEndCount,
}: Situation): number {
  return Math.max(1, scheduledEndCount - endNumber + 1);
}

export function hasUntiedExtraEnd(situation: Situation): boolean {
  return isExtraEnd(situation) && situation.ownScore !== situation.oppScore;
}

/** The scoreboard from one team's side, at the start of an end. */
export interface GameState {
  discipline: Discipline;
  endsRemaining: number;
  scoreDifference: number;
  hasHammer: boolean;
}

/** Null when the hammer or the number of ends to play is unknown. */
export function getGameState(
  situation: Situation,
  color: StoneColor,
): GameState | null {
  const {discipline, hammer, ownColor, ownScore, oppScore} = situation;
  if (hammer === 'unknown' || hasUntiedExtraEnd(situation)) {
    return null;
  }
  return {
    discipline,
    endsRemaining: countRemainingEnds(situation),
    scoreDifference:
      color === ownColor ? ownScore - oppScore : oppScore - ownScore,
    hasHammer: hammer === color,
  };
}
