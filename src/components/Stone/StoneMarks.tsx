import type {ReactElement} from 'react';
import {Circle, Path, Polygon} from 'react-native-svg';
import {clampValue, type Point} from 'domain/sheet';
import {colors} from 'theme';
import {SvgLabel} from './SvgLabel';

const RING_GAP = 1.5;

export interface StoneAnnotations {
  /** 1 for shot rock, and 0 for a stone that does not count. */
  rank: number;
  /** The screen direction of the first badge from the stone's center. */
  badgeAngle: number;
  isCandidate: boolean;
  isHighlighted: boolean;
  isProtected?: boolean;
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

function formatShieldPath({x, y}: Point, radius: number): string {
  const halfWidth = 0.82 * radius;
  const shoulderY = y - 0.65 * radius;
  const controlY = y + 0.6 * radius;
  return [
    `M${x} ${y - radius}L${x + halfWidth} ${shoulderY}`,
    `Q${x + halfWidth} ${controlY} ${x} ${y + radius}`,
    `Q${x - halfWidth} ${controlY} ${x - halfWidth} ${shoulderY}Z`,
  ].join('');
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
  isProtected,
}: Props): ReactElement {
  const badgeRadius = getBadgeRadius(radius);
  const badgeDistance = radius + 0.75 * badgeRadius;
  // Each badge that is shown takes the next quarter turn.
  const getBadgeCenter = (badgeIndex: number): Point =>
    getPolarPoint(
      {x, y},
      badgeDistance,
      badgeAngle - (badgeIndex * Math.PI) / 2,
    );
  const rankCenter = getBadgeCenter(0);
  const starIndex = rank > 0 ? 1 : 0;
  const shieldIndex = isCandidate ? starIndex + 1 : starIndex;
  return (
    <>
      {isHighlighted && (
        <Circle
          cx={x}
          cy={y}
          r={radius + 0.85 * badgeRadius}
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
      {isProtected && (
        <Path
          d={formatShieldPath(getBadgeCenter(shieldIndex), 1.15 * badgeRadius)}
          fill={colors.protectedMark}
          stroke={colors.text}
          strokeWidth={0.75}
        />
      )}
      {isCandidate && (
        <Polygon
          points={formatStarPoints(
            getBadgeCenter(starIndex),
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
