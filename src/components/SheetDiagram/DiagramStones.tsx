import {memo, type ReactElement} from 'react';
import {STONE_COLORS, type SheetStone} from 'domain/types';
import {StoneShapes} from '../Stone/StoneShapes';
import {convertToScreen, type Viewport} from './viewport';

interface Props {
  viewport: Viewport;
  stones: readonly SheetStone[];
  radius: number;
}

export const DiagramStones = memo(function DiagramStones({
  viewport,
  stones,
  radius,
}: Props): ReactElement[] {
  return STONE_COLORS.map(color => (
    <StoneShapes
      key={color}
      color={color}
      centers={stones
        .filter(stone => stone.color === color)
        .map(stone => convertToScreen(viewport, stone))}
      radius={radius}
    />
  ));
});
