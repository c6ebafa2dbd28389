import {useState} from 'react';
import {useAnimatedReaction, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {calculateCount, type CountResult} from 'domain/count';
import type {SheetStone} from 'domain/types';
import type {DragState} from './useStoneDrag';

/** The count if the dragged stone were dropped now, or null at rest. Renders only on a change. */
export function useLiveCount(
  stones: SheetStone[],
  dragState: SharedValue<DragState | null>,
): CountResult | null {
  const [liveCount, setLiveCount] = useState<CountResult | null>(null);
  useAnimatedReaction(
    () => {
      const snappedStone = dragState.get()?.snappedStone;
      return snappedStone
        ? calculateCount(
            stones
              .filter(({id}) => id !== snappedStone.id)
              .concat(snappedStone),
          )
        : null;
    },
    (count, previousCount) => {
      if (JSON.stringify(count) !== JSON.stringify(previousCount)) {
        scheduleOnRN(setLiveCount, count);
      }
    },
  );
  return liveCount;
}
