import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {getTranslation, type Viewport} from 'components/SheetDiagram/viewport';
import {StoneSprite} from 'components/Stone/StoneSprite';
import stoneStyles from 'components/Stone/styles';
import {STONE_DIAMETER} from 'domain/sheet';
import {STONE_COLORS, type StoneColor} from 'domain/types';
import {DragReadout} from './DragReadout';
import styles from './styles';
import type {DragState} from './useStoneDrag';

export interface DragLayerProps {
  /** The points per meter at which stones are drawn. */
  scale: number;
  liveViewport: SharedValue<Viewport>;
  dragState: SharedValue<DragState | null>;
}

function DraggedStone({
  color,
  scale,
  liveViewport,
  dragState,
}: DragLayerProps & {color: StoneColor}): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const stone = dragState.get()?.stone;
    return stone?.color === color
      ? {opacity: 1, transform: getTranslation(liveViewport.get(), stone)}
      : {opacity: 0};
  });
  return (
    <Animated.View style={[stoneStyles.anchor, animatedStyle]}>
      <View style={styles.dragHalo} />
      <StoneSprite color={color} scale={scale} />
    </Animated.View>
  );
}

function SnapOutline({
  scale,
  liveViewport,
  dragState,
}: DragLayerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const state = dragState.get();
    return state?.isSnapping
      ? {
          opacity: 1,
          transform: getTranslation(liveViewport.get(), state.snappedStone),
        }
      : {opacity: 0};
  });
  const diameter = STONE_DIAMETER * scale;
  return (
    <Animated.View style={[stoneStyles.anchor, animatedStyle]}>
      <View style={[styles.snapOutline, {width: diameter, height: diameter}]} />
    </Animated.View>
  );
}

/** Always mounted and transparent at rest, so that a drag starts without a render. */
export const DragLayer = memo(function DragLayer(
  props: DragLayerProps,
): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" style={styles.board}>
      {STONE_COLORS.map(color => (
        <DraggedStone key={color} color={color} {...props} />
      ))}
      <SnapOutline {...props} />
      <DragReadout
        liveViewport={props.liveViewport}
        dragState={props.dragState}
      />
    </View>
  );
});
