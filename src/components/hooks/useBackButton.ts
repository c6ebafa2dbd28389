import {useEffect} from 'react';
import {useServices} from 'services/context';
import {useStableCallback} from './useStableCallback';

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const {backButton} = useServices();
  // Re-adding a listener would move it above that of a later overlay.
  const handlePress = useStableCallback(onPress);
  useEffect(
    () => (isEnabled ? backButton.addListener(handlePress) : undefined),
    [backButton, handlePress, isEnabled],
  );
}
