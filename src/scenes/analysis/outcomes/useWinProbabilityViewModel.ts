import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import {getGameState, type GameState} from 'domain/game';
import type {Hammer, Situation} from 'domain/types';
import {formatPercentage} from 'formatters/number';
import {getText} from 'i18n';
import {getWinProbability, getWinProbabilityAfterEnd} from 'simulation';

const RESULTS_WITH_HAMMER = [
  {name: 'takeThree', points: 3},
  {name: 'takeTwo', points: 2},
  {name: 'takeOne', points: 1},
  {name: 'blank', points: 0},
  {name: 'giveUpSteal', points: -1},
] as const;

const RESULTS_WITHOUT_HAMMER = [
  {name: 'stealTwo', points: 2},
  {name: 'stealOne', points: 1},
  {name: 'blank', points: 0},
  {name: 'forceOne', points: -1},
  {name: 'giveUpTwo', points: -2},
] as const;

export interface WinTable {
  initialProbability: number;
  rows: {label: string; probability: number}[];
  /** Answers "take one or blank?". Null without the hammer. */
  verdict: string | null;
}

interface WinProbabilityViewModel {
  table: WinTable | null;
  setHammer: (hammer: Hammer) => void;
}

function formatVerdict(state: GameState): string {
  const blankProbability = getWinProbabilityAfterEnd(state, 0);
  const singleProbability = getWinProbabilityAfterEnd(state, 1);
  if (
    formatPercentage(blankProbability) === formatPercentage(singleProbability)
  ) {
    return getText('win.verdict.equal');
  }
  return getText(
    blankProbability > singleProbability
      ? 'win.verdict.blank'
      : 'win.verdict.takeOne',
  );
}

function createWinTable(state: GameState): WinTable {
  return {
    initialProbability: getWinProbability(state),
    rows: (state.hasHammer ? RESULTS_WITH_HAMMER : RESULTS_WITHOUT_HAMMER).map(
      ({name, points}) => ({
        label: getText(`win.result.${name}`),
        probability: getWinProbabilityAfterEnd(state, points),
      }),
    ),
    verdict: state.hasHammer ? formatVerdict(state) : null,
  };
}

export function useWinProbabilityViewModel(
  situation: Situation,
): WinProbabilityViewModel {
  const dispatch = useAppDispatch();
  const gameState = getGameState(situation, situation.ownColor);
  return {
    table: gameState && createWinTable(gameState),
    setHammer: hammer =>
      dispatch(situationActions.updateDetails(situation.id, {hammer})),
  };
}
