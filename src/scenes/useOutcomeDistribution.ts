import {useMemo} from 'react';
import {useSlicedTask, type TaskState} from 'components/hooks/useSlicedTask';
import {useAppSelector} from 'data/redux/hooks';
import {
  sampleOutcomes,
  type OutcomeDistribution,
  type ShotPreview,
} from 'simulation';

export function useOutcomeDistribution(
  shot: ShotPreview | undefined,
  isEnabled = true,
): TaskState<OutcomeDistribution> {
  const skillLevel = useAppSelector(state => state.settings.skillLevel);
  const createTask = useMemo(
    () => shot && (() => sampleOutcomes(shot, skillLevel)),
    [shot, skillLevel],
  );
  return useSlicedTask(createTask, isEnabled);
}
