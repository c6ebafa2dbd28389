import {memo, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {getAccessibilityActionProps} from 'components/accessibility';
import {FINE_STEP_METERS, useNudges} from 'components/NudgePad/useNudges';
import {getTranslation} from 'components/SheetDiagram/viewport';
import {StoneSprite} from 'components/Stone/StoneSprite';
import stoneStyles from 'components/Stone/styles';
import {isInPlay} from 'domain/sheet';
import type {Stone} from 'domain/types';
import {formatStoneLabel} from 'formatters/stone';
import {getText} from 'i18n';
import type {StoneActions} from '../useStoneActions';
import type {DragLayerProps} from './DragLayer';

const DRAG_ORIGIN_OPACITY = 0.25;

interface Props extends DragLayerProps {
  stone: Stone;
  rank: number;
  badgeAngle: number;
  isSelected: boolean;
  isProtected: boolean;
  actions: StoneActions;
}

export const BoardStone = memo(function BoardStone({
  stone,
  scale,
  liveViewport,
  dragState,
  rank,
  badgeAngle,
  isSelected,
  isProtected,
  actions,
}: Props): ReactElement {
  // Derived, so that the style is not recomputed on each frame of a drag.
  const isDragged = useDerivedValue(
    () => dragState.get()?.stone.id === stone.id,
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDragged.get() ? DRAG_ORIGIN_OPACITY : 1,
    transform: [
      ...getTranslation(liveViewport.get(), stone),
      {scale: liveViewport.get().scale / scale},
    ],
  }));

  const nudges = useNudges(stone, FINE_STEP_METERS);
  const accessibilityActionProps = getAccessibilityActionProps([
    {
      name: 'activate',
      label: getText('house.select'),
      onPress: () => actions.selectStone(stone),
    },
    ...nudges.map(({label, nextPosition}) => ({
      label,
      onPress: () => actions.moveStone(stone.id, nextPosition),
    })),
    ...actions.createMenuItems(stone),
  ]);

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={formatStoneLabel(stone, rank, isProtected)}
      aria-selected={isSelected}
      style={[stoneStyles.anchor, animatedStyle]}
      // On iOS a VoiceOver double tap calls this instead of the "activate" action.
      onAccessibilityTap={() => actions.selectStone(stone)}
      {...accessibilityActionProps}>
      <StoneSprite
        color={stone.color}
        scale={scale}
        isOutOfPlay={!isInPlay(stone)}
        annotations={{
          rank,
          badgeAngle,
          isProtected,
          isCandidate: stone.candidate,
          isHighlighted: isSelected,
        }}
      />
    </Animated.View>
  );
});
