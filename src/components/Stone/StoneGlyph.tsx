import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import type {StoneColor} from 'domain/types';
import {StoneShapes} from './StoneShapes';

interface Props {
  color: StoneColor;
  size?: number;
}

/** Stands for a team beside text. */
export const StoneGlyph = memo(function StoneGlyph({
  color,
  size = 24,
}: Props): ReactElement {
  const radius = size / 2;
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={size} height={size}>
        <StoneShapes
          centers={[{x: radius, y: radius}]}
          color={color}
          radius={radius}
        />
      </Svg>
    </View>
  );
});
