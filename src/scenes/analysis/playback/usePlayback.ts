import {useMemo, useState} from 'react';
import {useStableCallback} from 'components/hooks/useStableCallback';
import type {SheetStone, SituationRecord} from 'domain/types';
import {previewSequence, type Sequence, type ShotPreview} from 'simulation';

interface PlaybackState {
  stepIndex: number;
  phase: 'ready' | 'playing' | 'paused';
}

export interface Playback {
  sequence: Sequence;
  /** The number of calls played before the displayed position. */
  stepIndex: number;
  stones: SheetStone[];
  shot: ShotPreview | undefined;
  /** Differs between any two shots that can play one after the other. */
  animationKey: string;
  isPlaying: boolean;
  /** True while playing or paused. */
  isMidShot: boolean;
  canPlay: boolean;
  canStepBack: boolean;
  canStepForward: boolean;
  togglePlaying: () => void;
  stepBack: () => void;
  stepForward: () => void;
  finishShot: () => void;
}

export function usePlayback(record: SituationRecord): Playback {
  const sequence = useMemo(() => previewSequence(record), [record]);
  const [state, setState] = useState<PlaybackState>({
    stepIndex: 0,
    phase: 'ready',
  });
  const shotCount = sequence.shots.length;
  const stepIndex = Math.min(state.stepIndex, shotCount);
  const shot = sequence.shots.at(stepIndex);
  const isPlaying = state.phase === 'playing';
  const isMidShot = isPlaying || state.phase === 'paused';

  const finishShot = useStableCallback(() => {
    // Playback stops after a violation, so that its explanation can be read.
    const shouldContinue =
      stepIndex + 1 < shotCount && !shot?.outcome.violatedRule;
    setState({
      stepIndex: stepIndex + 1,
      phase: shouldContinue ? 'playing' : 'ready',
    });
  });

  return {
    sequence,
    stepIndex,
    stones: sequence.positions[stepIndex],
    shot,
    animationKey: String(stepIndex),
    isPlaying,
    isMidShot,
    canPlay: shotCount > 0,
    canStepBack: stepIndex > 0 || isMidShot,
    canStepForward: shot !== undefined,
    togglePlaying: () =>
      setState({
        stepIndex: shot ? stepIndex : 0,
        phase: isPlaying ? 'paused' : 'playing',
      }),
    stepBack: () =>
      setState({
        stepIndex: isMidShot ? stepIndex : stepIndex - 1,
        phase: 'ready',
      }),
    stepForward: () => setState({stepIndex: stepIndex + 1, phase: 'ready'}),
    finishShot,
  };
}
