import {useEffect, useMemo, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStableCallback} from 'components/hooks/useStableCallback';
import {resolvePosition} from 'domain/placement';
import {clampToSheet, EPSILON_METERS, getDistance} from 'domain/sheet';
import type {SheetStone} from 'domain/types';
import {useServices} from 'services/context';
import type {StoneActions} from '../useStoneActions';

/** The id of a stone dragged from an add button, until it is dropped. */
export const UNPLACED_STONE_ID = 'unplaced';

export interface DragState {
  /** The stone under the finger. */
  stone: SheetStone;
  /** The same stone where it would rest if dropped. */
  snappedStone: SheetStone;
  isSnapping: boolean;
  isDropped: boolean;
}

/** The functions are worklets. The store is not involved until the drop. */
export interface StoneDrag {
  dragState: SharedValue<DragState | null>;
  updateDrag: (stone: SheetStone) => void;
  finishDrag: (shouldDrop: boolean) => void;
}

export function useStoneDrag(
  stones: SheetStone[],
  actions: StoneActions,
): StoneDrag {
  const {playImpact} = useServices().haptics;
  const dragState = useSharedValue<DragState | null>(null);
  const [dropCount, setDropCount] = useState(0);

  const commitDrop = useStableCallback(({id, color, x, y}: SheetStone) => {
    if (id === UNPLACED_STONE_ID) {
      actions.addStone(color, {x, y});
    } else {
      actions.moveStone(id, {x, y});
    }
    setDropCount(count => count + 1);
  });

  // The dragged stone stays visible until React has drawn the stored one.
  useEffect(() => {
    if (dragState.get()?.isDropped) {
      dragState.set(null);
    }
  }, [dragState, dropCount]);

  return useMemo(() => {
    const updateDrag = (requestedStone: SheetStone): void => {
      'worklet';
      const {id, color} = requestedStone;
      const stone = {id, color, ...clampToSheet(requestedStone)};
      const snappedStone = {
        id,
        color,
        ...resolvePosition(
          stone,
          stones.filter(other => other.id !== id),
        ),
      };
      const isSnapping = getDistance(stone, snappedStone) > EPSILON_METERS;

      const previousState = dragState.get();
      if (!previousState || (isSnapping && !previousState.isSnapping)) {
        scheduleOnRN(playImpact);
      }
      dragState.set({stone, snappedStone, isSnapping, isDropped: false});
    };

    const finishDrag = (shouldDrop: boolean): void => {
      'worklet';
      const state = dragState.get();
      if (!state || state.isDropped) {
        return;
      }
      if (shouldDrop) {
        const {snappedStone} = state;
        dragState.set({
          stone: snappedStone,
          snappedStone,
          isSnapping: false,
          isDropped: true,
        });
        scheduleOnRN(commitDrop, snappedStone);
      } else {
        dragState.set(null);
      }
    };

    return {dragState, updateDrag, finishDrag};
  }, [commitDrop, dragState, playImpact, stones]);
}
