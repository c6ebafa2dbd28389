import type {ReactElement, ReactNode} from 'react';
import {calculateCount} from 'domain/count';
import {isInPlay, STONE_RADIUS} from 'domain/sheet';
import type {SheetStone} from 'domain/types';
import {findBadgeAngle} from '../Stone/findBadgeAngle';
import {StoneMarks} from '../Stone/StoneMarks';
import {StoneShape} from '../Stone/StoneShape';
import {SheetCanvas} from './SheetCanvas';
import {convertToScreen, type Viewport} from './viewport';

interface Props {
  viewport: Viewport;
  stones: readonly (SheetStone & {candidate?: boolean})[];
  highlightedStoneIds?: readonly string[];
  hidesMarks?: boolean;
  /** Below this radius, in points, a stone is enlarged and drawn without marks. */
  minStoneRadius?: number;
  /** SVG elements drawn between the ice and the stones. */
  children?: ReactNode;
}

/** A read-only view of the stones in play. */
export function SheetDiagram({
  viewport,
  stones,
  highlightedStoneIds = [],
  hidesMarks,
  minStoneRadius = 4.25,
  children,
}: Props): ReactElement {
  const stonesInPlay = stones.filter(isInPlay);
  const points = stonesInPlay.map(stone => convertToScreen(viewport, stone));
  const radius = Math.max(minStoneRadius, STONE_RADIUS * viewport.scale);
  const {lyingStoneIds} = calculateCount(stones);
  return (
    <SheetCanvas viewport={viewport}>
      {children}
      {stonesInPlay.map((stone, index) => (
        <StoneShape
          key={stone.id}
          {...points[index]}
          color={stone.color}
          radius={radius}
        />
      ))}
      {!hidesMarks &&
        radius > minStoneRadius &&
        stonesInPlay.map((stone, index) => (
          <StoneMarks
            key={stone.id}
            {...points[index]}
            radius={radius}
            rank={lyingStoneIds.indexOf(stone.id) + 1}
            badgeAngle={findBadgeAngle(points[index], points, viewport.scale)}
            isCandidate={stone.candidate === true}
            isHighlighted={highlightedStoneIds.includes(stone.id)}
          />
        ))}
    </SheetCanvas>
  );
}
