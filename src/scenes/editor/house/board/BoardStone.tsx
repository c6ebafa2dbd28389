import {memo, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {convertToScreen, type Viewport} from 'components/SheetDiagram/viewport';
import {isInPlay} from 'domain/sheet';
import type {SheetStone, Stone} from 'domain/types';
import {formatStoneLabel} from 'formatters/stone';
import type {StoneActions} from '../useStoneActions';
import {StoneSprite} from './StoneSprite';
import styles from './styles';
import {useStoneAccessibility} from './useStoneAccessibility';

interface Props {
  stone: Stone;
  viewport: Viewport;
  liveStones: SharedValue<SheetStone[]>;
  rank: number;
  badgeAngle: number;
  isSelected: boolean;
  actions: StoneActions;
}

export const BoardStone = memo(function BoardStone({
  stone,
  viewport,
  liveStones,
  rank,
  badgeAngle,
  isSelected,
  actions,
}: Props): ReactElement {
  const position = useDerivedValue(
    () => liveStones.get().find(({id}) => id === stone.id) ?? stone,
  );
  const animatedStyle = useAnimatedStyle(() => {
    const {x, y} = convertToScreen(viewport, position.get());
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={formatStoneLabel(stone, rank)}
      aria-selected={isSelected}
      style={[styles.stone, animatedStyle]}
      {...useStoneAccessibility(stone, actions)}>
      <StoneSprite
        color={stone.color}
        scale={viewport.scale}
        isOutOfPlay={!isInPlay(stone)}
        annotations={{
          rank,
          badgeAngle,
          isCandidate: stone.candidate,
          isHighlighted: isSelected,
        }}
      />
    </Animated.View>
  );
});
