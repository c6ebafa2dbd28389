import {memo, type ReactElement} from 'react';
import {G, Line, Polyline, Rect} from 'react-native-svg';
import {
  clampValue,
  MAX_STONE_X,
  STONE_DIAMETER,
  STONE_RADIUS,
  type Point,
} from 'domain/sheet';
import type {ShotPreview} from 'simulation';
import {colors} from 'theme';
import {DiagramStones} from './DiagramStones';
import {TargetMarker} from './TargetMarker';
import {FULL_SHEET_REGION} from './regions';
import {convertToScreen, type Viewport} from './viewport';

const BAND_OPACITIES = {red: 0.2, yellow: 0.38};
const REST_POSITION_OPACITY = 0.5;

function formatPoints(viewport: Viewport, positions: Point[]): string {
  return positions
    .map(({x, y}) =>
      convertToScreen(viewport, {x, y: Math.min(y, FULL_SHEET_REGION.maxY)}),
    )
    .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

/** A broom beyond the side is drawn at the side. */
function Broom({
  viewport,
  broomX,
}: {
  viewport: Viewport;
  broomX: number;
}): ReactElement {
  const {x, y} = convertToScreen(viewport, {
    x: clampValue(broomX, -MAX_STONE_X, MAX_STONE_X),
    y: 0,
  });
  const headWidth = clampValue(0.24 * viewport.scale, 8, 24);
  return (
    <G stroke={colors.ink} strokeWidth={headWidth / 10} strokeLinecap="round">
      <Line x1={x} y1={y} x2={x} y2={y + 1.2 * headWidth * viewport.axisSign} />
      <Rect
        x={x - headWidth / 2}
        y={y - headWidth / 5}
        width={headWidth}
        height={0.4 * headWidth}
        rx={headWidth / 5}
        fill={colors.highlight}
      />
    </G>
  );
}

interface Props {
  viewport: Viewport;
  shot: ShotPreview;
  showsRestPositions?: boolean;
}

/** The delivery one stone wide, then each stone's path after the first contact. */
export const ShotPath = memo(function ShotPath({
  viewport,
  shot,
  showsRestPositions,
}: Props): ReactElement {
  const {thrower} = shot.setup;
  const contactTime = shot.firstContact?.shooterPosition.time ?? Infinity;
  const deliveryPoints = formatPoints(
    viewport,
    shot.tracks[0].keyframes.filter(({time}) => time <= contactTime),
  );
  const struckTracks = shot.firstContact ? shot.tracks : [];
  const movedStones = shot.outcome.stones.filter(stone =>
    struckTracks.some(track => track.stoneId === stone.id),
  );
  const lineWidth = clampValue(viewport.scale / 50, 0.8, 1.5);

  return (
    <G fill="none">
      <Polyline
        points={deliveryPoints}
        stroke={colors[thrower]}
        strokeOpacity={BAND_OPACITIES[thrower]}
        strokeWidth={STONE_DIAMETER * viewport.scale}
        strokeLinejoin="round"
      />
      <Polyline
        points={deliveryPoints}
        stroke={colors.ink}
        strokeWidth={lineWidth}
        strokeDasharray={[4 * lineWidth, 3 * lineWidth]}
      />
      {struckTracks.map(track => (
        <Polyline
          key={track.stoneId}
          points={formatPoints(
            viewport,
            track.keyframes.filter(({time}) => time >= contactTime),
          )}
          stroke={colors.ink}
          strokeWidth={lineWidth}
          strokeDasharray={[lineWidth, 2 * lineWidth]}
        />
      ))}
      <Broom viewport={viewport} broomX={shot.delivery.broomX} />
      <TargetMarker
        viewport={viewport}
        target={shot.markerPosition}
        color={thrower}
      />
      {showsRestPositions && (
        <G opacity={REST_POSITION_OPACITY}>
          <DiagramStones
            viewport={viewport}
            stones={movedStones}
            radius={STONE_RADIUS * viewport.scale}
          />
        </G>
      )}
    </G>
  );
});
