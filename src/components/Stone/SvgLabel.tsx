import type {ReactElement} from 'react';
import {Text as SvgText} from 'react-native-svg';
import type {Point} from 'domain/sheet';
import {fonts} from 'theme';

/** Half of Nunito's cap height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.355;

interface Props extends Point {
  text: string;
  fontSize: number;
  color: string;
}

/** SVG text centered on (x, y). */
export function SvgLabel({x, y, text, fontSize, color}: Props): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET * fontSize}
      textAnchor="middle"
      fontFamily={fonts.black}
      fontWeight="900"
      fontSize={fontSize}
      fill={color}>
      {text}
    </SvgText>
  );
}
