const SAVE_DEBOUNCE_MS = 500;
const RETRY_DELAYS_MS = [500, 1000, 2000];

export type WriteFailure = 'retrying' | 'failed';

interface WriteQueue {
  scheduleWrite: () => void;
  /** Uses no timer, because Android suspends timers in the background. */
  flushWrites: () => Promise<void>;
}

/** Debounces, serializes and retries calls to `writeChanges`. */
export function createWriteQueue(
  writeChanges: () => Promise<void>,
  onFailure: (failure: WriteFailure) => void,
): WriteQueue {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve();
  let retryCount = 0;

  function restartTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void flushWrites(), delayMs);
  }

  async function attemptWrite(): Promise<void> {
    try {
      await writeChanges();
      retryCount = 0;
    } catch {
      if (retryCount < RETRY_DELAYS_MS.length) {
        restartTimer(RETRY_DELAYS_MS[retryCount]);
        retryCount += 1;
        onFailure('retrying');
      } else {
        onFailure('failed');
      }
    }
  }

  function flushWrites(): Promise<void> {
    clearTimeout(timer);
    lastAttempt = lastAttempt.then(attemptWrite);
    return lastAttempt;
  }

  return {scheduleWrite: () => restartTimer(SAVE_DEBOUNCE_MS), flushWrites};
}
