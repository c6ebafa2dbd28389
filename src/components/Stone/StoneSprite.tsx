import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {STONE_RADIUS} from 'domain/sheet';
import type {StoneColor} from 'domain/types';
import {getText} from 'i18n';
import {opacities} from 'theme';
import {Text} from '../Text';
import {getMarksExtent, StoneMarks, type StoneAnnotations} from './StoneMarks';
import {StoneShapes} from './StoneShapes';
import styles from './styles';

/** The caption is part of the diagram, where larger text would hide stones. */
const MAX_CAPTION_FONT_SCALE = 1.4;

interface Props {
  color: StoneColor;
  /** Points per meter. */
  scale: number;
  isOutOfPlay?: boolean;
  annotations?: StoneAnnotations;
}

/** One stone with its marks in its own Svg, centered in its parent. */
export function StoneSprite({
  color,
  scale,
  isOutOfPlay,
  annotations,
}: Props): ReactElement {
  const radius = STONE_RADIUS * scale;
  const extent = Math.ceil(getMarksExtent(radius));
  const center = {x: extent, y: extent};
  return (
    <View aria-hidden pointerEvents="none" style={styles.sprite}>
      <Svg width={2 * extent} height={2 * extent}>
        <G opacity={isOutOfPlay ? opacities.disabled : 1}>
          <StoneShapes centers={[center]} color={color} radius={radius} />
        </G>
        {annotations && (
          <StoneMarks {...center} radius={radius} {...annotations} />
        )}
      </Svg>
      {isOutOfPlay && (
        <View style={[styles.captionRow, {top: extent + radius + 2}]}>
          <Text
            color="sheetLine"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
            style={styles.caption}>
            {getText('stone.outOfPlay')}
          </Text>
        </View>
      )}
    </View>
  );
}
