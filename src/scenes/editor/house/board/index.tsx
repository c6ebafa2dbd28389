import type {ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {ShotPath} from 'components/SheetDiagram/ShotPath';
import {convertToScreen} from 'components/SheetDiagram/viewport';
import {findBadgeAngle} from 'components/Stone/findBadgeAngle';
import type {Stone} from 'domain/types';
import type {HouseViewModel} from '../useHouseViewModel';
import {BoardStone} from './BoardStone';
import {DragLayer} from './DragLayer';
import {SheetLayer} from './SheetLayer';
import styles from './styles';
import {useBoardGesture} from './useBoardGesture';

interface Props {
  stones: Stone[];
  viewModel: HouseViewModel;
}

// Android redraws a whole Svg when any child changes, so the sheet is a static
// Svg and each stone is a small Svg in its own animated view.
export function Board({stones, viewModel}: Props): ReactElement {
  const {camera, drag, count, stoneActions} = viewModel;
  const {fullViewport, viewport, liveViewport} = camera;
  const gesture = useBoardGesture(camera, stones, drag, stoneActions);
  const points = stones.map(stone => convertToScreen(fullViewport, stone));
  // A scaled Svg is blurred, so a zoomed board draws a sharp, screen-sized layer
  // over the full sheet, which then shows only during a gesture.
  const layerViewports = camera.isZoomed
    ? [fullViewport, viewport]
    : [fullViewport];

  // The keys remount a redrawn view, so its drawing and its transform change in one frame.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.board}>
        {layerViewports.map(layerViewport => (
          <SheetLayer
            key={JSON.stringify(layerViewport)}
            viewport={layerViewport}
            liveViewport={liveViewport}>
            {viewModel.shot && (
              <ShotPath viewport={layerViewport} shot={viewModel.shot} />
            )}
          </SheetLayer>
        ))}
        {stones.map((stone, index) => (
          <BoardStone
            key={`${stone.id}:${viewport.scale}`}
            stone={stone}
            scale={viewport.scale}
            liveViewport={liveViewport}
            dragState={drag.dragState}
            rank={count.lyingStoneIds.indexOf(stone.id) + 1}
            badgeAngle={findBadgeAngle(
              points[index],
              points,
              fullViewport.scale,
            )}
            isSelected={stone === viewModel.selectedStone}
            isProtected={viewModel.protectedStoneIds.includes(stone.id)}
            actions={stoneActions}
          />
        ))}
        <DragLayer
          scale={viewport.scale}
          liveViewport={liveViewport}
          dragState={drag.dragState}
        />
      </View>
    </GestureDetector>
  );
}
