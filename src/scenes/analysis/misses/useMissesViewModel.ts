import {useMemo, useState} from 'react';
import {getDiagramRegion, type Region} from 'components/SheetDiagram/regions';
import {useToast} from 'components/Toast';
import {useAppDispatch} from 'data/redux/hooks';
import {situationActions} from 'data/redux/situations';
import {calculateScore} from 'domain/count';
import {formatShortCount} from 'formatters/count';
import {getText} from 'i18n';
import {createObjective, previewMisses, type Miss} from 'simulation';
import type {AnalysisViewModel} from '../useAnalysisViewModel';

interface MissTile extends Miss {
  name: string;
  countText: string;
  isSelected: boolean;
  playMiss: () => void;
}

interface MissesViewModel {
  /** Empty when the step has no playable call. */
  tiles: MissTile[];
  region: Region;
  actionLabel: string;
  /** The text for the selected miss, or else for the costliest. */
  missText: string;
  existingText: string;
  isConfirming: boolean;
  requestMissToAvoid: () => void;
  saveMissToAvoid: () => void;
  closeConfirmation: () => void;
}

export function useMissesViewModel({
  record,
  playback,
  skillLevel,
}: AnalysisViewModel): MissesViewModel {
  const {situation, calls} = record;
  const {calledShot, stepIndex, variation} = playback;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const misses = useMemo(
    () =>
      calledShot
        ? previewMisses(
            calledShot,
            skillLevel,
            createObjective(situation, stepIndex, calledShot.setup.thrower),
          )
        : [],
    [calledShot, situation, skillLevel, stepIndex],
  );
  const tiles = misses.map((miss): MissTile => {
    const name = getText(`misses.kind.${miss.kind}`);
    return {
      ...miss,
      name,
      countText: formatShortCount(calculateScore(miss.shot.outcome.stones)),
      isSelected: variation?.label === name,
      playMiss: () =>
        playback.showVariation({label: name, shot: miss.shot}, true),
    };
  });

  const {name = '', countText = ''} =
    tiles.find(tile => tile.isSelected) ??
    tiles.find(tile => tile.isCostliest) ??
    {};
  const missText = getText('misses.text', {name, result: countText});
  const existingText = calls.at(stepIndex)?.missToAvoid.trim() ?? '';

  function saveMissToAvoid(): void {
    dispatch(
      situationActions.updateCall(situation.id, {
        callId: calls[stepIndex].id,
        changes: {missToAvoid: missText},
      }),
    );
    showToast(getText('misses.saved'), 'success');
  }

  return {
    tiles,
    region: getDiagramRegion(
      misses.flatMap(miss => miss.shot.outcome.stones),
      [],
    ),
    actionLabel: getText('misses.use', {name}),
    missText,
    existingText,
    isConfirming,
    requestMissToAvoid:
      existingText === '' ? saveMissToAvoid : () => setIsConfirming(true),
    saveMissToAvoid,
    closeConfirmation: () => setIsConfirming(false),
  };
}
