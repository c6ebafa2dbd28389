import type {ReactElement} from 'react';
import {Circle} from 'react-native-svg';
import type {Point} from 'domain/sheet';
import type {StoneColor} from 'domain/types';
import {getText} from 'i18n';
import {colors} from 'theme';
import {SvgLabel} from './SvgLabel';

const CAP_RADIUS_RATIO = 0.84;
const DASH_COUNT = 8;

interface Props extends Point {
  color: StoneColor;
  radius: number;
}

/** A stone in SVG points. The letter and ring pattern identify it without color. */
export function StoneShape({x, y, color, radius}: Props): ReactElement {
  const capRadius = CAP_RADIUS_RATIO * radius;
  const markColor = color === 'red' ? colors.text : colors.ink;
  const dashLength = (Math.PI * capRadius) / DASH_COUNT;
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={colors.granite} />
      <Circle
        cx={x}
        cy={y}
        r={capRadius}
        fill={colors[color]}
        stroke={markColor}
        strokeWidth={(color === 'red' ? 0.1 : 0.14) * radius}
        strokeDasharray={color === 'red' ? undefined : [dashLength, dashLength]}
      />
      <SvgLabel
        x={x}
        y={y}
        text={getText(`colorInitial.${color}`)}
        fontSize={1.1 * radius}
        color={markColor}
      />
    </>
  );
}
