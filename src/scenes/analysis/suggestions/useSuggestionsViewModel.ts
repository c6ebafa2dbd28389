import {startTransition, useEffect, useMemo} from 'react';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useSlicedTask} from 'components/hooks/useSlicedTask';
import {useToast} from 'components/Toast';
import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import {canAddCall, getDefaultThrower} from 'domain/calls';
import {calculateScore} from 'domain/count';
import {isEndComplete, isLastStone} from 'domain/game';
import {MAX_CALL_COUNT} from 'domain/limits';
import {countStones, getMaxStonesPerColor} from 'domain/stones';
import type {
  SheetStone,
  Situation,
  SituationRecord,
  StoneColor,
} from 'domain/types';
import {formatCallName} from 'formatters/call';
import {formatShortCount} from 'formatters/count';
import {formatPercentage} from 'formatters/number';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import {
  createObjective,
  createShotSetup,
  isRankedByWinProbability,
  searchShots,
  type Suggestion,
} from 'simulation';
import type {AnalysisViewModel} from '../useAnalysisViewModel';

const LETTERS = ['A', 'B', 'C'];

export interface SuggestionItem extends Suggestion {
  letter: string;
  label: string;
  name: string;
  summary: string;
  isSelected: boolean;
  showSuggestion: () => void;
  insertCall: () => void;
}

interface SuggestionsViewModel {
  items: SuggestionItem[];
  progress: number;
  emptyMessage: string | null;
  notes: string[];
  canInsert: boolean;
}

function formatLabel(index: number): string {
  return getText('ideas.label', {letter: LETTERS[index]});
}

function formatSummary(
  {shot, expectedValue}: Suggestion,
  isWinProbability: boolean,
): string {
  return joinParts([
    formatCallName(shot.request),
    formatShortCount(calculateScore(shot.outcome.stones)),
    isWinProbability
      ? getText('ideas.winChance', {
          percentage: formatPercentage(expectedValue),
        })
      : null,
  ]);
}

/** Null when there is a stone to throw. */
function getUnavailableMessage(
  situation: Situation,
  stones: SheetStone[],
  stepIndex: number,
  thrower: StoneColor,
): string | null {
  if (isEndComplete(situation, stepIndex)) {
    return getText('ideas.endComplete');
  }
  return countStones(stones, thrower) >=
    getMaxStonesPerColor(situation.discipline)
    ? getText('ideas.noStonesLeft', {color: getText(`color.${thrower}`)})
    : null;
}

function listNotes(
  record: SituationRecord,
  stepIndex: number,
  thrower: StoneColor,
): string[] {
  const {situation} = record;
  const color = getText(`color.${thrower}`);
  const lastStoneKey = isRankedByWinProbability(situation, stepIndex)
    ? 'ideas.rankedByWinChance'
    : 'ideas.needsScoreboard';
  return [
    getText(
      isLastStone(situation, stepIndex) ? lastStoneKey : 'ideas.rankedByCount',
      {color},
    ),
    situation.nextStoneNumber === null
      ? getText('ideas.needsStoneNumber')
      : null,
    canAddCall(record)
      ? null
      : getText('call.limitReached', {max: MAX_CALL_COUNT}),
  ].filter(note => note !== null);
}

export function useSuggestionsViewModel(
  analysis: AnalysisViewModel,
  isVisible: boolean,
): SuggestionsViewModel {
  const {record, skillLevel} = analysis;
  const {situation} = record;
  const {sequence, stepIndex, variation, showVariation} = analysis.playback;
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const stones = sequence.positions[stepIndex];
  const thrower = getDefaultThrower(record, stepIndex);
  const isLeftHanded = record.calls.at(stepIndex)?.isLeftHanded ?? false;
  const unavailableMessage = getUnavailableMessage(
    situation,
    stones,
    stepIndex,
    thrower,
  );
  const isPlayingCalls = analysis.playback.isMidShot && !variation;

  const createTask = useMemo(() => {
    const setup = createShotSetup(situation, stones, stepIndex, thrower);
    const objective = createObjective(situation, stepIndex, thrower);
    return () =>
      searchShots({
        setup,
        objective,
        skillLevel,
        isLeftHanded,
        isLastStone: isLastStone(situation, stepIndex),
      });
  }, [isLeftHanded, situation, skillLevel, stepIndex, stones, thrower]);
  const {progress, result: suggestions} = useSlicedTask(
    createTask,
    isVisible && !isPlayingCalls && unavailableMessage === null,
  );

  const bestShot = isVisible ? suggestions?.at(0)?.shot : undefined;
  useEffect(() => {
    if (bestShot) {
      startTransition(() =>
        showVariation({label: formatLabel(0), shot: bestShot}),
      );
    }
  }, [bestShot, showVariation]);

  const insertCall = useDoubleTapGuard(
    ({shot}: Suggestion, purpose: string) => {
      const details = {...shot.request, thrower, purpose, missToAvoid: ''};
      dispatch(
        situationActions.insertCall(situation.id, {details, index: stepIndex}),
      );
      analysis.selectTab('outcomes');
      showToast(getText('ideas.inserted', {number: stepIndex + 1}), 'success');
    },
  );

  const items = (suggestions ?? []).map((suggestion, index): SuggestionItem => {
    const name = getText(`shot.kind.${suggestion.kind}`);
    const label = formatLabel(index);
    return {
      ...suggestion,
      letter: LETTERS[index],
      label,
      name,
      summary: formatSummary(
        suggestion,
        isRankedByWinProbability(situation, stepIndex),
      ),
      isSelected: variation?.shot === suggestion.shot,
      showSuggestion: () => showVariation({label, shot: suggestion.shot}),
      insertCall: () => insertCall(suggestion, name),
    };
  });

  return {
    items,
    progress,
    emptyMessage:
      suggestions?.length === 0 ? getText('ideas.none') : unavailableMessage,
    notes: listNotes(record, stepIndex, thrower),
    canInsert: canAddCall(record),
  };
}
