import {memo, useId, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Rect} from 'react-native-svg';
import {
  BACK_BOARDS_Y,
  BACK_LINE_Y,
  HOG_LINE_Y,
  RING_RADII,
  SHEET_HALF_WIDTH,
} from 'domain/sheet';
import {colors, gradients} from 'theme';
import {GradientDefinition} from '../Gradient';
import {FULL_SHEET_REGION} from './regions';
import {convertToScreen, type Viewport} from './viewport';

const RINGS = [
  {radius: RING_RADII.twelveFoot, color: colors.twelveFoot},
  {radius: RING_RADII.eightFoot, color: colors.ice},
  {radius: RING_RADII.fourFoot, color: colors.fourFoot},
  {radius: RING_RADII.button, color: colors.ice},
];

/** The screen rectangle of the sheet between two y coordinates. */
function getBand(viewport: Viewport, minY: number, maxY: number) {
  const center = convertToScreen(viewport, {x: 0, y: (minY + maxY) / 2});
  const width = 2 * SHEET_HALF_WIDTH * viewport.scale;
  const height = (maxY - minY) * viewport.scale;
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
}

const SheetMarkings = memo(function SheetMarkings({
  viewport,
}: {
  viewport: Viewport;
}) {
  const gradientId = useId();
  const ice = getBand(viewport, BACK_BOARDS_Y, HOG_LINE_Y);
  const tee = convertToScreen(viewport, {x: 0, y: 0});
  const backLine = convertToScreen(viewport, {x: 0, y: BACK_LINE_Y});
  const lineWidth = Math.min(1, viewport.scale / 30);
  const lineProps = {stroke: colors.sheetLine, strokeWidth: lineWidth};
  return (
    <>
      <GradientDefinition id={gradientId} stopColors={gradients.ice} />
      <Rect {...ice} fill={`url(#${gradientId})`} />
      <Rect
        {...getBand(viewport, BACK_BOARDS_Y, BACK_LINE_Y)}
        fill={colors.outOfPlayTint}
      />
      <Rect
        {...getBand(viewport, HOG_LINE_Y, FULL_SHEET_REGION.maxY)}
        fill={colors.accent}
      />
      {RINGS.map(({radius, color}) => (
        <Circle
          key={radius}
          cx={tee.x}
          cy={tee.y}
          r={radius * viewport.scale}
          fill={color}
        />
      ))}
      <Line
        {...lineProps}
        x1={tee.x}
        x2={tee.x}
        y1={ice.y}
        y2={ice.y + ice.height}
        strokeOpacity={0.6}
      />
      <Line
        {...lineProps}
        x1={ice.x}
        x2={ice.x + ice.width}
        y1={tee.y}
        y2={tee.y}
        strokeOpacity={0.6}
      />
      <Line
        {...lineProps}
        x1={ice.x}
        x2={ice.x + ice.width}
        y1={backLine.y}
        y2={backLine.y}
        strokeWidth={1.5 * lineWidth}
      />
    </>
  );
});

interface Props {
  viewport: Viewport;
  /** SVG elements drawn on the ice. */
  children?: ReactNode;
}

/** The empty sheet as one SVG the size of the viewport. */
export function SheetCanvas({viewport, children}: Props): ReactElement {
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={viewport.width} height={viewport.height}>
        <SheetMarkings viewport={viewport} />
        {children}
      </Svg>
    </View>
  );
}
