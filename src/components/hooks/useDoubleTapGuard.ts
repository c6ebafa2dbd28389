import {useRef} from 'react';
import {useStableCallback} from './useStableCallback';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Wraps `callback` so that the second tap of a double tap is ignored. */
export function useDoubleTapGuard<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
  const lastCallTime = useRef(0);
  return useStableCallback((...callArguments: Arguments) => {
    if (Math.abs(Date.now() - lastCallTime.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastCallTime.current = Date.now();
      callback(...callArguments);
    }
  });
}
