import {getDistance, STONE_DIAMETER, type Point} from 'domain/sheet';

/** Screen angles in order of preference, the upper right first. */
const ANGLES = [-1, -3, 1, 3, -2, 0, 4, 2].map(
  octant => (octant * Math.PI) / 4,
);

/**
 * Returns the screen angle at which a badge covers the least of the other
 * stones. `stonePoints` includes `stonePoint`; `scale` is points per meter.
 */
export function findBadgeAngle(
  stonePoint: Point,
  stonePoints: readonly Point[],
  scale: number,
): number {
  const diameter = STONE_DIAMETER * scale;
  const otherPoints = stonePoints.filter(point => point !== stonePoint);
  const clearances = ANGLES.map(angle => {
    const badgePoint = {
      x: stonePoint.x + 0.75 * diameter * Math.cos(angle),
      y: stonePoint.y + 0.75 * diameter * Math.sin(angle),
    };
    return Math.min(
      1.2 * diameter,
      ...otherPoints.map(point => getDistance(point, badgePoint)),
    );
  });
  return ANGLES[clearances.indexOf(Math.max(...clearances))];
}
