import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {Point} from 'domain/sheet';
import type {StoneColor} from 'domain/types';
import {getText} from 'i18n';
import {colors} from 'theme';
import {SvgLabel} from './SvgLabel';

const CAP_RADIUS_RATIO = 0.84;
const DASH_COUNT = 8;

interface Props {
  color: StoneColor;
  /** In SVG points. */
  centers: Point[];
  radius: number;
}

// Each SVG element is a native view, so the circles of all stones share one path.
function formatCircles(centers: Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(
      ({x, y}) =>
        `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`,
    )
    .join('');
}

/** The stones of one team. The letter and ring pattern identify them without color. */
export function StoneShapes({
  color,
  centers,
  radius,
}: Props): ReactElement | null {
  if (centers.length === 0) {
    return null;
  }
  const capRadius = CAP_RADIUS_RATIO * radius;
  const markColor = color === 'red' ? colors.text : colors.ink;
  const dashLength = (Math.PI * capRadius) / DASH_COUNT;
  const letter = getText(`colorInitial.${color}`);
  return (
    <>
      <Path d={formatCircles(centers, radius)} fill={colors.granite} />
      <Path
        d={formatCircles(centers, capRadius)}
        fill={colors[color]}
        stroke={markColor}
        strokeWidth={(color === 'red' ? 0.1 : 0.14) * radius}
        strokeDasharray={color === 'red' ? undefined : [dashLength, dashLength]}
      />
      {centers.map(({x, y}, index) => (
        <SvgLabel
          key={index}
          x={x}
          y={y}
          text={letter}
          fontSize={1.1 * radius}
          color={markColor}
        />
      ))}
    </>
  );
}
