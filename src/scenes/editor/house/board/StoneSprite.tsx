import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {
  getMarksExtent,
  StoneMarks,
  type StoneAnnotations,
} from 'components/Stone/StoneMarks';
import {StoneShape} from 'components/Stone/StoneShape';
import {SvgLabel} from 'components/Stone/SvgLabel';
import {STONE_RADIUS} from 'domain/sheet';
import type {StoneColor} from 'domain/types';
import {getText} from 'i18n';
import {colors, opacities} from 'theme';
import styles from './styles';

const CAPTION_FONT_SIZE = 10;
const CAPTION_HALF_WIDTH = 32;

interface Props {
  color: StoneColor;
  /** Points per meter. */
  scale: number;
  isOutOfPlay?: boolean;
  annotations?: StoneAnnotations;
}

/** One stone with its marks, centered in its parent. */
export function StoneSprite({
  color,
  scale,
  isOutOfPlay,
  annotations,
}: Props): ReactElement {
  const radius = STONE_RADIUS * scale;
  const extent = Math.ceil(
    Math.max(getMarksExtent(radius), isOutOfPlay ? CAPTION_HALF_WIDTH : 0),
  );
  const center = {x: extent, y: extent};
  return (
    <View aria-hidden pointerEvents="none" style={styles.sprite}>
      <Svg width={2 * extent} height={2 * extent}>
        <G opacity={isOutOfPlay ? opacities.disabled : 1}>
          <StoneShape {...center} color={color} radius={radius} />
        </G>
        {annotations && (
          <StoneMarks {...center} radius={radius} {...annotations} />
        )}
        {isOutOfPlay && (
          <SvgLabel
            x={extent}
            y={extent - radius - CAPTION_FONT_SIZE}
            text={getText('stone.outOfPlay')}
            fontSize={CAPTION_FONT_SIZE}
            color={colors.ink}
          />
        )}
      </Svg>
    </View>
  );
}
