import {startTransition, useEffect, useState} from 'react';
import type {Task} from 'simulation';

const SLICE_DURATION_MS = 6;
const MIN_PROGRESS_STEP = 0.1;

export interface TaskState<Result> {
  progress: number;
  /** Undefined until the task has finished. */
  result?: Result;
}

const INITIAL_STATE = {progress: 0};

/**
 * Runs a task in short slices while `isEnabled`. `createTask` must be memoized:
 * a new one cancels the running task and discards its result.
 */
export function useSlicedTask<Result>(
  createTask: (() => Task<Result>) | undefined,
  isEnabled = true,
): TaskState<Result> {
  const [report, setReport] = useState<{
    source: unknown;
    state: TaskState<Result>;
  }>();
  const state: TaskState<Result> =
    report && report.source === createTask ? report.state : INITIAL_STATE;
  const shouldRun = isEnabled && state.result === undefined;

  useEffect(() => {
    if (!createTask || !shouldRun) {
      return undefined;
    }
    const task = createTask();
    let reportedProgress = 0;

    // A transition lets React split the render across frames too.
    function publishState(nextState: TaskState<Result>): void {
      startTransition(() => setReport({source: createTask, state: nextState}));
    }

    function runSlice(): void {
      const deadline = Date.now() + SLICE_DURATION_MS;
      let step = task.next();
      while (!step.done && Date.now() < deadline) {
        step = task.next();
      }
      if (step.done) {
        publishState({progress: 1, result: step.value});
        return;
      }
      if (step.value - reportedProgress >= MIN_PROGRESS_STEP) {
        reportedProgress = step.value;
        publishState({progress: step.value});
      }
      timer = setTimeout(runSlice, 0);
    }

    let timer = setTimeout(runSlice, 0);
    return () => clearTimeout(timer);
  }, [createTask, shouldRun]);

  return state;
}
