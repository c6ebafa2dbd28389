import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {convertToScreen, type Viewport} from 'components/SheetDiagram/viewport';
import {Text} from 'components/Text';
import type {Point} from 'domain/sheet';
import {formatButtonDistance, formatZone} from 'formatters/stone';
import {spacing} from 'theme';
import styles from './styles';
import type {DragState} from './useStoneDrag';

/** Text that changes faster cannot be read, and would cost a render on each frame. */
const REFRESH_INTERVAL_MS = 80;
const OFFSET_ABOVE_FINGER = 104;
const OFFSET_BELOW_FINGER = 72;

interface Props {
  liveViewport: SharedValue<Viewport>;
  dragState: SharedValue<DragState | null>;
}

function useSampledPosition(
  dragState: SharedValue<DragState | null>,
): Point | undefined {
  const [isDragging, setIsDragging] = useState(false);
  const [position, setPosition] = useState<Point>();

  useAnimatedReaction(
    () => dragState.get() !== null,
    (isActive, wasActive) => {
      if (isActive !== (wasActive ?? false)) {
        scheduleOnRN(setIsDragging, isActive);
      }
    },
  );

  useEffect(() => {
    const samplePosition = (): void =>
      setPosition(dragState.get()?.snappedStone);
    samplePosition();
    const timer = isDragging
      ? setInterval(samplePosition, REFRESH_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [dragState, isDragging]);

  return position;
}

export function DragReadout({liveViewport, dragState}: Props): ReactElement {
  const position = useSampledPosition(dragState);
  const animatedStyle = useAnimatedStyle(() => {
    const state = dragState.get();
    if (!state) {
      return {opacity: 0};
    }
    const {y} = convertToScreen(liveViewport.get(), state.stone);
    const fitsAbove = y > OFFSET_ABOVE_FINGER + spacing.xs;
    return {
      opacity: 1,
      transform: [
        {
          translateY: fitsAbove
            ? y - OFFSET_ABOVE_FINGER
            : y + OFFSET_BELOW_FINGER,
        },
      ],
    };
  });

  return (
    <Animated.View style={[styles.readoutAnchor, animatedStyle]}>
      {position && (
        <View testID="drag-readout" style={styles.readout}>
          <Text variant="strong">{formatZone(position)}</Text>
          <Text variant="caption" color="muted">
            {formatButtonDistance(position)}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}
