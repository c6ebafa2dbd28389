import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  findTouchedStone,
  TAP_SLOP,
} from 'components/SheetDiagram/findTouchedStone';
import {convertToSheet, type Viewport} from 'components/SheetDiagram/viewport';
import {resolvePosition} from 'domain/placement';
import {clampToSheet, type Point} from 'domain/sheet';
import type {SheetStone} from 'domain/types';
import type {StoneActions} from '../useStoneActions';

export function useBoardGesture(
  viewport: Viewport,
  liveStones: SharedValue<SheetStone[]>,
  {moveStone, selectStone, openMenu}: StoneActions,
): ComposedGesture {
  const grab = useSharedValue<{stoneId: string; offset: Point} | null>(null);

  return useMemo(() => {
    const setLivePosition = (stoneId: string, {x, y}: Point): void => {
      'worklet';
      liveStones.set(
        liveStones
          .get()
          .map(stone => (stone.id === stoneId ? {...stone, x, y} : stone)),
      );
    };

    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .onBegin(event => {
        const stone = findTouchedStone(viewport, liveStones.get(), event);
        const {x, y} = convertToSheet(viewport, event);
        grab.set(
          stone && {
            stoneId: stone.id,
            offset: {x: stone.x - x, y: stone.y - y},
          },
        );
      })
      .onUpdate(event => {
        const currentGrab = grab.get();
        if (currentGrab) {
          const {x, y} = convertToSheet(viewport, event);
          setLivePosition(
            currentGrab.stoneId,
            clampToSheet({
              x: x + currentGrab.offset.x,
              y: y + currentGrab.offset.y,
            }),
          );
        }
      })
      .onEnd(() => {
        const stones = liveStones.get();
        const stone = stones.find(({id}) => id === grab.get()?.stoneId);
        if (stone) {
          const position = resolvePosition(
            stone,
            stones.filter(other => other !== stone),
          );
          setLivePosition(stone.id, position);
          scheduleOnRN(moveStone, stone.id, position);
        }
      });

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .onEnd(event => {
        scheduleOnRN(
          selectStone,
          findTouchedStone(viewport, liveStones.get(), event)?.id ?? null,
        );
      });

    const longPress = Gesture.LongPress().onStart(event => {
      const stone = findTouchedStone(viewport, liveStones.get(), event);
      if (stone) {
        scheduleOnRN(openMenu, stone.id);
      }
    });

    return Gesture.Race(pan, longPress, tap);
  }, [grab, liveStones, moveStone, openMenu, selectStone, viewport]);
}
