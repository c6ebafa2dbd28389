import type {ReactElement} from 'react';
import {Circle, Path} from 'react-native-svg';
import {STONE_RADIUS, type Point} from 'domain/sheet';
import type {StoneColor} from 'domain/types';
import {colors, pathColors} from 'theme';
import {convertToScreen, type Viewport} from './viewport';

interface Props {
  viewport: Viewport;
  target: Point;
  color: StoneColor;
}

export function TargetMarker({viewport, target, color}: Props): ReactElement {
  const {x, y} = convertToScreen(viewport, target);
  const radius = Math.max(4, STONE_RADIUS * viewport.scale);
  const armLength = 0.4 * radius;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={0.9 * radius}
        fill={colors.text}
        stroke={pathColors[color]}
        strokeWidth={0.2 * radius}
      />
      <Path
        d={`M${x - armLength} ${y}h${2 * armLength}M${x} ${y - armLength}v${2 * armLength}`}
        stroke={colors.ink}
        strokeWidth={0.15 * radius}
        strokeLinecap="round"
      />
    </>
  );
}
