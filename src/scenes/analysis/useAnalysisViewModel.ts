import {useNavigation} from '@react-navigation/native';
import {startTransition, useState} from 'react';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import type {TaskState} from 'components/hooks/useSlicedTask';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectRecord} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {useSetting} from 'data/redux/useSetting';
import {
  findContinuationBlocker,
  type ContinuationBlocker,
} from 'domain/continuation';
import {isEndComplete} from 'domain/game';
import type {Point} from 'domain/sheet';
import type {Call, SituationRecord, SkillLevel} from 'domain/types';
import {formatShotWarning} from 'formatters/shot';
import {getText} from 'i18n';
import type {OutcomeDistribution} from 'simulation';
import type {Navigation} from '../routes';
import {useOutcomeDistribution} from '../useOutcomeDistribution';
import {usePlayback, type Playback} from './playback/usePlayback';

export const ANALYSIS_TABS = ['outcomes', 'misses', 'suggestions'] as const;
type AnalysisTab = (typeof ANALYSIS_TABS)[number];

export interface AnalysisViewModel {
  record: SituationRecord;
  playback: Playback;
  isEditable: boolean;
  activeTab: AnalysisTab;
  skillLevel: SkillLevel;
  isChoosingSkill: boolean;
  distribution: TaskState<OutcomeDistribution>;
  scatterPositions: Point[] | undefined;
  warnings: string[];
  /** Explains a step that has no shot to analyze. */
  noShotMessage: string;
  callWithoutTarget: Call | undefined;
  continuationBlocker: ContinuationBlocker | null;
  selectTab: (tab: AnalysisTab) => void;
  selectSkillLevel: (skillLevel: SkillLevel) => void;
  setIsChoosingSkill: (isChoosingSkill: boolean) => void;
  continueFromHere: () => void;
  openCallForm: (callId: string) => void;
  goBack: () => void;
}

function listWarnings({
  sequence,
  stepIndex,
  calledShot,
  variation,
}: Playback): string[] {
  const previousRule =
    stepIndex > 0 ? sequence.shots[stepIndex - 1].outcome.violatedRule : null;
  return [
    previousRule &&
      getText('analysis.previousViolation', {
        number: stepIndex,
        explanation: getText(`shot.violation.${previousRule}`),
      }),
    calledShot && !variation ? formatShotWarning(calledShot) : null,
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
  const [skillLevel, setSkillLevel] = useSetting('skillLevel');
  const [activeTab, setActiveTab] = useState<AnalysisTab>(
    record.calls.length > 0 ? 'outcomes' : 'suggestions',
  );
  const [isChoosingSkill, setIsChoosingSkill] = useState(false);

  // An unsaved record is opened by a Play button, so it starts at once.
  const playback = usePlayback(record, !isEditable);
  const {stepIndex, calledShot} = playback;
  const distribution = useOutcomeDistribution(
    calledShot,
    activeTab === 'outcomes' && !playback.isPlaying,
  );
  const continuation = {
    source: record,
    stones: playback.stones,
    playedCount: playback.playedCount,
  };
  const isPastLastStone = isEndComplete(record.situation, stepIndex);
  const hasStoppedEarly =
    !calledShot && !playback.variation && !isPastLastStone;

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
    activeTab,
    skillLevel,
    isChoosingSkill,
    distribution,
    scatterPositions:
      activeTab === 'outcomes'
        ? distribution.result?.shooterPositions
        : undefined,
    warnings: listWarnings(playback),
    noShotMessage: getText(
      isPastLastStone ? 'ideas.endComplete' : 'analysis.needsShot',
    ),
    callWithoutTarget: hasStoppedEarly ? record.calls.at(stepIndex) : undefined,
    continuationBlocker: findContinuationBlocker(continuation),
    selectTab: tab =>
      startTransition(() => {
        playback.showVariation(undefined);
        setActiveTab(tab);
      }),
    selectSkillLevel: level => {
      playback.showVariation(undefined);
      setSkillLevel(level);
    },
    setIsChoosingSkill,
    continueFromHere,
    openCallForm: callId =>
      navigation.navigate('CallForm', {situationId, callId}),
    goBack: () => navigation.goBack(),
  };
}
