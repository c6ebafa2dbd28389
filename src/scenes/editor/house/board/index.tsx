import {memo, useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {SheetCanvas} from 'components/SheetDiagram/SheetCanvas';
import {convertToScreen, type Viewport} from 'components/SheetDiagram/viewport';
import {findBadgeAngle} from 'components/Stone/findBadgeAngle';
import type {SheetStone, Stone} from 'domain/types';
import type {StoneActions} from '../useStoneActions';
import {BoardStone} from './BoardStone';
import {useBoardGesture} from './useBoardGesture';

interface Props {
  viewport: Viewport;
  stones: Stone[];
  lyingStoneIds: string[];
  selectedStoneId: string | undefined;
  actions: StoneActions;
}

// Android redraws a whole Svg when any child changes, so the sheet is one
// static Svg and each stone is a small Svg in its own animated view.
export const Board = memo(function Board({
  viewport,
  stones,
  lyingStoneIds,
  selectedStoneId,
  actions,
}: Props): ReactElement {
  const liveStones = useSharedValue<SheetStone[]>(stones);
  useEffect(() => liveStones.set(stones), [liveStones, stones]);
  const points = stones.map(stone => convertToScreen(viewport, stone));
  return (
    <GestureDetector gesture={useBoardGesture(viewport, liveStones, actions)}>
      <View collapsable={false}>
        <SheetCanvas viewport={viewport} />
        {stones.map((stone, index) => (
          <BoardStone
            key={stone.id}
            stone={stone}
            viewport={viewport}
            liveStones={liveStones}
            rank={lyingStoneIds.indexOf(stone.id) + 1}
            badgeAngle={findBadgeAngle(points[index], points, viewport.scale)}
            isSelected={stone.id === selectedStoneId}
            actions={actions}
          />
        ))}
      </View>
    </GestureDetector>
  );
});
