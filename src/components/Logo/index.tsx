import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors} from 'theme';

/** The same drawing as branding/logo.svg, in theme colors. */
export function Logo({size}: {size: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle
          cx={24}
          cy={24}
          r={18.5}
          fill="none"
          stroke={colors.accent}
          strokeWidth={8}
        />
        <Circle cx={24} cy={24} r={6} fill={colors.text} />
        <Circle
          cx={37}
          cy={11}
          r={9}
          fill={colors.highlight}
          stroke={colors.background}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
