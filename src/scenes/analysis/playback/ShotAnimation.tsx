import {useEffect, useMemo, type ReactElement} from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {getTranslation, type Viewport} from 'components/SheetDiagram/viewport';
import {StoneSprite} from 'components/Stone/StoneSprite';
import stoneStyles from 'components/Stone/styles';
import type {ShotPreview, Track} from 'simulation';
import {getTimeline, interpolatePosition, type Timeline} from './timeline';

/** How long the result stays on screen before the next shot. */
const RESULT_DELAY_MS = 700;

interface MovingStoneProps {
  viewport: Viewport;
  track: Track;
  timeline: Timeline;
  progress: SharedValue<number>;
}

function MovingStone({
  viewport,
  track,
  timeline,
  progress,
}: MovingStoneProps): ReactElement {
  const {keyframes, leavesSheet} = track;
  const {startTime, endTime} = timeline;
  const animatedStyle = useAnimatedStyle(() => {
    const time = endTime - (1 - progress.get()) * (endTime - startTime);
    const hasLeftSheet =
      leavesSheet && time >= keyframes[keyframes.length - 1].time;
    return {
      opacity: hasLeftSheet ? 0 : 1,
      transform: getTranslation(viewport, interpolatePosition(keyframes, time)),
    };
  });
  return (
    <Animated.View
      testID="moving-stone"
      pointerEvents="none"
      style={[stoneStyles.anchor, animatedStyle]}>
      <StoneSprite color={track.color} scale={viewport.scale} />
    </Animated.View>
  );
}

interface Props {
  viewport: Viewport;
  shot: ShotPreview;
  isPlaying: boolean;
  onFinish: () => void;
}

/** Moves the stones of one shot on the UI thread. With Reduce Motion they jump to the result. */
export function ShotAnimation({
  viewport,
  shot,
  isPlaying,
  onFinish,
}: Props): ReactElement {
  const timeline = useMemo(() => getTimeline(shot), [shot]);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const remainingMs = (1 - progress.get()) * timeline.durationMs;
    progress.set(withTiming(1, {duration: remainingMs, easing: Easing.linear}));
    const timer = setTimeout(onFinish, remainingMs + RESULT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [isPlaying, onFinish, progress, timeline]);

  return (
    <>
      {shot.tracks.map(track => (
        <MovingStone
          key={track.stoneId}
          viewport={viewport}
          track={track}
          timeline={timeline}
          progress={progress}
        />
      ))}
    </>
  );
}
