import {useNavigation} from '@react-navigation/native';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectRecord} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {
  findContinuationBlocker,
  type ContinuationBlocker,
} from 'domain/continuation';
import {isEndComplete} from 'domain/game';
import type {Call, SituationRecord} from 'domain/types';
import {formatShotWarning} from 'formatters/shot';
import {getText} from 'i18n';
import type {Navigation} from '../routes';
import {usePlayback, type Playback} from './playback/usePlayback';

export interface AnalysisViewModel {
  record: SituationRecord;
  playback: Playback;
  isEditable: boolean;
  warnings: string[];
  callWithoutTarget: Call | undefined;
  continuationBlocker: ContinuationBlocker | null;
  continueFromHere: () => void;
  openCallForm: (callId?: string) => void;
  goBack: () => void;
}

function listWarnings({sequence, stepIndex}: Playback): string[] {
  const previousRule =
    stepIndex > 0 ? sequence.shots[stepIndex - 1].outcome.violatedRule : null;
  const shot = sequence.shots.at(stepIndex);
  return [
    previousRule &&
      getText('analysis.previousViolation', {
        number: stepIndex,
        explanation: getText(`shot.violation.${previousRule}`),
      }),
    shot ? formatShotWarning(shot) : null,
  ].filter(warning => warning !== null);
}

export function useAnalysisViewModel(
  record: SituationRecord,
): AnalysisViewModel {
  const situationId = record.situation.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const showToast = useToast();
  const isEditable = useAppSelector(
    state => selectRecord(state, situationId) !== undefined,
  );
  const playback = usePlayback(record);
  const {stepIndex, sequence} = playback;
  const continuation = {
    source: record,
    stones: playback.stones,
    playedCount: stepIndex,
  };
  const hasStoppedEarly =
    stepIndex === sequence.shots.length &&
    !isEndComplete(record.situation, stepIndex);

  const continueFromHere = useDoubleTapGuard(() => {
    const {payload: newRecord} = dispatch(
      situationActions.continueSituation(continuation),
    );
    navigation.popTo('Editor', {situationId: newRecord.situation.id});
    showToast(getText('analysis.continued'), 'success');
  });

  return {
    record,
    playback,
    isEditable,
    warnings: listWarnings(playback),
    callWithoutTarget: hasStoppedEarly ? record.calls.at(stepIndex) : undefined,
    continuationBlocker: findContinuationBlocker(continuation),
    continueFromHere,
    openCallForm: callId =>
      navigation.navigate('CallForm', {situationId, callId}),
    goBack: () => navigation.goBack(),
  };
}
