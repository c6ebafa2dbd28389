import {useMemo} from 'react';
import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  findTouchedStone,
  TAP_SLOP,
} from 'components/SheetDiagram/findTouchedStone';
import {
  convertToSheet,
  getDraggedPosition,
} from 'components/SheetDiagram/viewport';
import {clampValue, type Point} from 'domain/sheet';
import type {SheetStone} from 'domain/types';
import type {StoneActions} from '../useStoneActions';
import {anchorViewport} from './camera';
import type {BoardCamera} from './useBoardCamera';
import type {StoneDrag} from './useStoneDrag';

const MAX_ZOOM = 4;

/** Drags the touched stone, or else pans the ice. */
function usePanGesture(
  {liveViewport, commitViewport}: BoardCamera,
  stones: SheetStone[],
  {updateDrag, finishDrag}: StoneDrag,
): PanGesture {
  // A pan's translation excludes its activation distance, so the first touch is recorded.
  const grab = useSharedValue<{position: Point; stone: SheetStone | null}>({
    position: {x: 0, y: 0},
    stone: null,
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('board-pan')
        .minDistance(TAP_SLOP)
        .maxPointers(1)
        .onBegin(event => {
          const viewport = liveViewport.get();
          grab.set({
            position: convertToSheet(viewport, event),
            stone: findTouchedStone(viewport, stones, event),
          });
        })
        .onUpdate(event => {
          const viewport = liveViewport.get();
          const {position, stone} = grab.get();
          if (stone) {
            updateDrag({
              ...stone,
              ...getDraggedPosition(viewport, stone, position, event),
            });
          } else {
            liveViewport.set(anchorViewport(viewport, position, event));
          }
        })
        .onEnd((event, isCompleted) => {
          if (grab.get().stone) {
            finishDrag(isCompleted);
          } else if (event.numberOfPointers < 2) {
            // With two pointers a pinch has taken over, and commits when it ends.
            scheduleOnRN(commitViewport, liveViewport.get());
          }
        }),
    [commitViewport, finishDrag, grab, liveViewport, stones, updateDrag],
  );
}

function usePinchGesture({
  fullViewport,
  liveViewport,
  commitViewport,
}: BoardCamera): PinchGesture {
  const pinchStart = useSharedValue({position: {x: 0, y: 0}, scale: 1});
  const minScale = fullViewport.scale;

  return useMemo(
    () =>
      Gesture.Pinch()
        .onStart(({focalX, focalY}) => {
          const viewport = liveViewport.get();
          pinchStart.set({
            position: convertToSheet(viewport, {x: focalX, y: focalY}),
            scale: viewport.scale,
          });
        })
        .onUpdate(event => {
          // The focal point jumps to the remaining finger when the other lifts.
          if (event.numberOfPointers > 1) {
            const start = pinchStart.get();
            const scale = clampValue(
              start.scale * event.scale,
              minScale,
              Math.max(start.scale, MAX_ZOOM * minScale),
            );
            liveViewport.set(
              anchorViewport({...liveViewport.get(), scale}, start.position, {
                x: event.focalX,
                y: event.focalY,
              }),
            );
          }
        })
        .onEnd(() => scheduleOnRN(commitViewport, liveViewport.get())),
    [commitViewport, liveViewport, minScale, pinchStart],
  );
}

export function useBoardGesture(
  camera: BoardCamera,
  stones: SheetStone[],
  drag: StoneDrag,
  {selectStone, openMenu}: StoneActions,
): ComposedGesture {
  const {liveViewport} = camera;
  const pan = usePanGesture(camera, stones, drag);
  const pinch = usePinchGesture(camera);

  return useMemo(() => {
    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .onEnd(event => {
        scheduleOnRN(
          selectStone,
          findTouchedStone(liveViewport.get(), stones, event),
        );
      });
    const longPress = Gesture.LongPress().onStart(event => {
      const stone = findTouchedStone(liveViewport.get(), stones, event);
      if (stone) {
        scheduleOnRN(openMenu, stone.id);
      }
    });
    return Gesture.Race(Gesture.Simultaneous(pinch, pan), longPress, tap);
  }, [liveViewport, openMenu, pan, pinch, selectStone, stones]);
}
