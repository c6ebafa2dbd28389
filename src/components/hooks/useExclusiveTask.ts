import {useRef} from 'react';
import {useDoubleTapGuard} from './useDoubleTapGuard';

type Task = () => Promise<void>;

/** Returns a function that starts a task unless an earlier one is still pending. */
export function useExclusiveTask(onError: () => void): (task: Task) => void {
  const isPending = useRef(false);
  // On Android a share resolves at once, so `isPending` alone admits a double tap.
  return useDoubleTapGuard((task: Task) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    task()
      .catch(onError)
      .finally(() => {
        isPending.current = false;
      });
  });
}
