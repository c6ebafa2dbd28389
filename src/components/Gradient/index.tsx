import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface Props {
  stopColors: readonly string[];
}

/** Defines a diagonal gradient that a sibling shape references as `url(#id)`. */
export function GradientDefinition({
  id,
  stopColors,
}: Props & {id: string}): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0.3">
        {stopColors.map((stopColor, index) => (
          <Stop
            key={index}
            offset={index / (stopColors.length - 1)}
            stopColor={stopColor}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
}

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(function Gradient({
  stopColors,
}: Props): ReactElement {
  const id = useId();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <GradientDefinition id={id} stopColors={stopColors} />
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
