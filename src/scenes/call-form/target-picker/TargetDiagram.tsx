import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {SheetDiagram} from 'components/SheetDiagram';
import {
  findTouchedStone,
  TAP_SLOP,
} from 'components/SheetDiagram/findTouchedStone';
import {ShotPath} from 'components/SheetDiagram/ShotPath';
import {
  convertToSheet,
  getDraggedPosition,
  type Viewport,
} from 'components/SheetDiagram/viewport';
import type {Point} from 'domain/sheet';
import {formatDiagramLabel} from 'formatters/stone';
import type {TargetViewModel} from './useTargetViewModel';

interface Props {
  viewport: Viewport;
  viewModel: TargetViewModel;
}

export function TargetDiagram({viewport, viewModel}: Props): ReactElement {
  const {stones, shot, target, setTarget, tapPosition} = viewModel;
  const markerPosition = shot?.markerPosition;
  const grab = useSharedValue<{target: Point; position: Point} | null>(null);

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .onTouchesDown(({changedTouches}, stateManager) => {
      const touch = changedTouches[0];
      // A drag that starts away from the target scrolls the form.
      if (
        target &&
        markerPosition &&
        findTouchedStone(viewport, [markerPosition, target], touch)
      ) {
        grab.set({target, position: convertToSheet(viewport, touch)});
      } else {
        grab.set(null);
        stateManager.fail();
      }
    })
    .onUpdate(event => {
      const start = grab.get();
      if (start) {
        scheduleOnRN(
          setTarget,
          getDraggedPosition(viewport, start.target, start.position, event),
        );
      }
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onEnd(event =>
      tapPosition(
        convertToSheet(viewport, event),
        findTouchedStone(viewport, stones, event),
      ),
    );

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="img"
        aria-label={formatDiagramLabel(stones)}
        collapsable={false}>
        <SheetDiagram viewport={viewport} stones={stones}>
          {shot && (
            <ShotPath showsRestPositions viewport={viewport} shot={shot} />
          )}
        </SheetDiagram>
      </View>
    </GestureDetector>
  );
}
