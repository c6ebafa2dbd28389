import {startTransition, useMemo, useState} from 'react';
import {useStableCallback} from 'components/hooks/useStableCallback';
import type {SheetStone, SituationRecord} from 'domain/types';
import {previewSequence, type Sequence, type ShotPreview} from 'simulation';

/** A miss or a suggestion, shown in place of the step's call. */
interface Variation {
  label: string;
  shot: ShotPreview;
}

interface PlaybackState {
  stepIndex: number;
  /** Only a variation is ever finished; a call advances the step instead. */
  phase: 'ready' | 'playing' | 'paused' | 'finished';
  variation?: Variation;
}

export interface Playback {
  sequence: Sequence;
  stepIndex: number;
  calledShot: ShotPreview | undefined;
  variation: Variation | undefined;
  /** The displayed position, and the number of stones played to reach it. */
  stones: SheetStone[];
  playedCount: number;
  /** The shot about to be played from the displayed position. */
  shot: ShotPreview | undefined;
  isPlaying: boolean;
  /** True while playing or paused. */
  isMidShot: boolean;
  canPlay: boolean;
  canStepBack: boolean;
  togglePlaying: () => void;
  stepBack: () => void;
  stepForward: () => void;
  finishShot: () => void;
  showVariation: (
    variation: Variation | undefined,
    shouldPlay?: boolean,
  ) => void;
}

export function usePlayback(
  record: SituationRecord,
  shouldAutoplay: boolean,
): Playback {
  const sequence = useMemo(() => previewSequence(record), [record]);
  const [state, setState] = useState<PlaybackState>({
    stepIndex: 0,
    phase: shouldAutoplay && sequence.shots.length > 0 ? 'playing' : 'ready',
  });
  const {phase, variation} = state;
  const shotCount = sequence.shots.length;
  const stepIndex = Math.min(state.stepIndex, shotCount);
  const calledShot = sequence.shots.at(stepIndex);
  const activeShot = variation?.shot ?? calledShot;
  const finishedShot = phase === 'finished' ? activeShot : undefined;
  const isPlaying = phase === 'playing';

  function stepForward(): void {
    setState(
      variation
        ? {...state, phase: 'finished'}
        : {stepIndex: stepIndex + 1, phase: 'ready'},
    );
  }

  const finishShot = useStableCallback(() => {
    // Playback stops after a violation, so that its explanation can be read.
    if (
      variation ||
      stepIndex + 1 === shotCount ||
      calledShot?.outcome.violatedRule
    ) {
      stepForward();
    } else {
      startTransition(() =>
        setState({stepIndex: stepIndex + 1, phase: 'playing'}),
      );
    }
  });

  const showVariation = useStableCallback(
    (nextVariation: Variation | undefined, shouldPlay?: boolean) =>
      setState({
        stepIndex,
        phase: shouldPlay ? 'playing' : 'ready',
        variation: nextVariation,
      }),
  );

  return {
    sequence,
    stepIndex,
    calledShot,
    variation,
    stones: finishedShot?.outcome.stones ?? sequence.positions[stepIndex],
    playedCount: finishedShot ? stepIndex + 1 : stepIndex,
    shot: finishedShot ? undefined : activeShot,
    isPlaying,
    isMidShot: isPlaying || phase === 'paused',
    canPlay: shotCount > 0 || variation !== undefined,
    canStepBack: stepIndex > 0 || phase !== 'ready',
    togglePlaying: () =>
      setState({
        variation,
        stepIndex: activeShot ? stepIndex : 0,
        phase: isPlaying ? 'paused' : 'playing',
      }),
    stepBack: () =>
      setState(
        phase === 'ready'
          ? {stepIndex: stepIndex - 1, phase}
          : {...state, phase: 'ready'},
      ),
    stepForward,
    finishShot,
    showVariation,
  };
}
