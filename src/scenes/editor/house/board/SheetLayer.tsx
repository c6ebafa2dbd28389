import type {ReactElement, ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {SheetCanvas} from 'components/SheetDiagram/SheetCanvas';
import {convertToScreen, type Viewport} from 'components/SheetDiagram/viewport';
import styles from './styles';

interface Props {
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  children?: ReactNode;
}

/** The sheet drawn once for `viewport`, and transformed to follow `liveViewport`. */
export function SheetLayer({
  viewport,
  liveViewport,
  children,
}: Props): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const center = convertToScreen(liveViewport.get(), {
      x: viewport.centerX,
      y: viewport.centerY,
    });
    return {
      transform: [
        {translateX: center.x - viewport.width / 2},
        {translateY: center.y - viewport.height / 2},
        {scale: liveViewport.get().scale / viewport.scale},
      ],
    };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[styles.sheetLayer, animatedStyle]}>
      <SheetCanvas viewport={viewport}>{children}</SheetCanvas>
    </Animated.View>
  );
}
