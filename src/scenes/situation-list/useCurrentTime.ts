import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** The time in epoch milliseconds, refreshed while the scene is focused. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setCurrentTime(Date.now());
      const timer = setInterval(
        () => setCurrentTime(Date.now()),
        REFRESH_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, []),
  );
  return currentTime;
}
