import {useMemo} from 'react';
import {useSlicedTask, type TaskState} from 'components/hooks/useSlicedTask';
import {useSetting} from 'data/redux/useSetting';
import {
  sampleOutcomes,
  type OutcomeDistribution,
  type ShotPreview,
} from 'simulation';

export function useOutcomeDistribution(
  shot: ShotPreview | undefined,
  isEnabled = true,
): TaskState<OutcomeDistribution> {
  const [skillLevel] = useSetting('skillLevel');
  const createTask = useMemo(
    () => shot && (() => sampleOutcomes(shot, skillLevel)),
    [shot, skillLevel],
  );
  return useSlicedTask(createTask, isEnabled);
}
