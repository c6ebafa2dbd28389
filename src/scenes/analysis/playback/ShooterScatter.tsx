import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {convertToScreen, type Viewport} from 'components/SheetDiagram/viewport';
import type {Point} from 'domain/sheet';
import {colors} from 'theme';

interface Props {
  viewport: Viewport;
  positions: Point[];
}

/** One path of round-capped segments, because each Circle would be a native view. */
export function ShooterScatter({viewport, positions}: Props): ReactElement {
  const pathData = positions
    .map(position => convertToScreen(viewport, position))
    .map(({x, y}) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`)
    .join('');
  return (
    <Path
      d={pathData}
      stroke={colors.ink}
      strokeOpacity={0.4}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
  );
}
