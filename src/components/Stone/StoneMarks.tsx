import type {ReactElement} from 'react';
import {Circle, Polygon} from 'react-native-svg';
import {clampValue, type Point} from 'domain/sheet';
import {colors} from 'theme';
import {SvgLabel} from './SvgLabel';

const RING_GAP = 1.5;

export interface StoneAnnotations {
  /** 1 for shot rock, and 0 for a stone that does not count. */
  rank: number;
  /** The screen direction of the rank badge from the stone's center. */
  badgeAngle: number;
  isCandidate: boolean;
  isHighlighted: boolean;
}

interface Props extends Point, StoneAnnotations {
  radius: number;
}

function getBadgeRadius(stoneRadius: number): number {
  return clampValue(0.62 * stoneRadius, 5, 11);
}

/** The distance from a stone's center that contains all of its marks. */
export function getMarksExtent(stoneRadius: number): number {
  return stoneRadius + 2 * getBadgeRadius(stoneRadius) + RING_GAP;
}

function getPolarPoint(center: Point, distance: number, angle: number): Point {
  return {
    x: center.x + distance * Math.cos(angle),
    y: center.y + distance * Math.sin(angle),
  };
}

function formatStarPoints(center: Point, radius: number): string {
  return Array.from({length: 10}, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius / 2;
    const {x, y} = getPolarPoint(
      center,
      distance,
      (index * Math.PI) / 5 - Math.PI / 2,
    );
    return `${x},${y}`;
  }).join(' ');
}

/** The rings and badges around a stone, in SVG points. */
export function StoneMarks({
  x,
  y,
  radius,
  rank,
  badgeAngle,
  isCandidate,
  isHighlighted,
}: Props): ReactElement {
  const badgeRadius = getBadgeRadius(radius);
  const badgeDistance = radius + 0.75 * badgeRadius;
  const rankCenter = getPolarPoint({x, y}, badgeDistance, badgeAngle);
  const starAngle = rank > 0 ? badgeAngle - Math.PI / 2 : badgeAngle;
  return (
    <>
      {isHighlighted && (
        <Circle
          cx={x}
          cy={y}
          r={radius + 1.3 * badgeRadius}
          fill="none"
          stroke={colors.ink}
          strokeWidth={1.5}
          strokeDasharray={[4, 3]}
        />
      )}
      {rank > 0 && (
        <>
          <Circle
            cx={x}
            cy={y}
            r={radius + RING_GAP}
            fill="none"
            stroke={colors.ink}
            strokeWidth={1.25}
          />
          <Circle
            cx={rankCenter.x}
            cy={rankCenter.y}
            r={badgeRadius}
            fill={colors.ink}
            stroke={colors.text}
            strokeWidth={0.75}
          />
          <SvgLabel
            {...rankCenter}
            text={String(rank)}
            fontSize={1.45 * badgeRadius}
            color={colors.text}
          />
        </>
      )}
      {isCandidate && (
        <Polygon
          points={formatStarPoints(
            getPolarPoint({x, y}, badgeDistance, starAngle),
            1.15 * badgeRadius,
          )}
          fill={colors.highlight}
          stroke={colors.ink}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
