import {memo, useMemo, type ReactElement, type ReactNode} from 'react';
import {calculateCount} from 'domain/count';
import {isInPlay, STONE_RADIUS} from 'domain/sheet';
import type {SheetStone} from 'domain/types';
import {findBadgeAngle} from '../Stone/findBadgeAngle';
import {StoneMarks} from '../Stone/StoneMarks';
import {DiagramStones} from './DiagramStones';
import {SheetCanvas} from './SheetCanvas';
import {convertToScreen, type Viewport} from './viewport';

interface MarksProps {
  viewport: Viewport;
  stones: readonly (SheetStone & {candidate?: boolean})[];
  highlightedStoneIds?: readonly string[];
  /** Badges would hide the stones of a small diagram. */
  hidesBadges?: boolean;
}

const DiagramMarks = memo(function DiagramMarks({
  viewport,
  stones,
  highlightedStoneIds,
  hidesBadges,
}: MarksProps) {
  if (hidesBadges && !highlightedStoneIds) {
    return null;
  }
  const points = stones.map(stone => convertToScreen(viewport, stone));
  const lyingStoneIds = hidesBadges ? [] : calculateCount(stones).lyingStoneIds;
  return stones.map((stone, index) => (
    <StoneMarks
      key={stone.id}
      {...points[index]}
      radius={STONE_RADIUS * viewport.scale}
      rank={lyingStoneIds.indexOf(stone.id) + 1}
      badgeAngle={findBadgeAngle(points[index], points, viewport.scale)}
      isCandidate={!hidesBadges && stone.candidate === true}
      isHighlighted={highlightedStoneIds?.includes(stone.id) ?? false}
    />
  ));
});

interface Props extends MarksProps {
  /** Below this radius, in points, a stone is enlarged and has no badges. */
  minStoneRadius?: number;
  /** SVG elements drawn between the ice and the stones. */
  children?: ReactNode;
}

/** A read-only view of the stones in play. */
export function SheetDiagram({
  viewport,
  stones,
  highlightedStoneIds,
  hidesBadges,
  minStoneRadius = 4.25,
  children,
}: Props): ReactElement {
  const stonesInPlay = useMemo(() => stones.filter(isInPlay), [stones]);
  const radius = STONE_RADIUS * viewport.scale;
  return (
    <SheetCanvas viewport={viewport}>
      {children}
      <DiagramStones
        viewport={viewport}
        stones={stonesInPlay}
        radius={Math.max(minStoneRadius, radius)}
      />
      <DiagramMarks
        viewport={viewport}
        stones={stonesInPlay}
        highlightedStoneIds={highlightedStoneIds}
        hidesBadges={hidesBadges || radius < minStoneRadius}
      />
    </SheetCanvas>
  );
}
