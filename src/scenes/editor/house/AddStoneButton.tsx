import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {measure, useAnimatedRef, useSharedValue} from 'react-native-reanimated';
import {convertToSheet} from 'components/SheetDiagram/viewport';
import {StoneGlyph} from 'components/Stone/StoneGlyph';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {StoneColor} from 'domain/types';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {UNPLACED_STONE_ID} from './board/useStoneDrag';
import styles from './styles';
import type {HouseViewModel} from './useHouseViewModel';

/** A shorter movement, in points, is still a press. */
const MIN_DRAG_DISTANCE = 16;

/** A mouse reports a press when it releases a drag that began on the button. */
const PRESS_SUPPRESSION_MS = 150;

interface Props {
  color: StoneColor;
  remainingCount: number;
  viewModel: HouseViewModel;
}

/** A press adds a stone at the hog line, and a drag drops one anywhere on the board. */
export function AddStoneButton({
  color,
  remainingCount,
  viewModel,
}: Props): ReactElement {
  const {boardRef} = viewModel;
  const {liveViewport} = viewModel.camera;
  const {updateDrag, finishDrag} = viewModel.drag;
  const {isNarrow} = useScreenLayout();
  const buttonRef = useAnimatedRef<View>();
  const offsetFromBoard = useSharedValue({x: 0, y: 0});
  const dragEndTime = useSharedValue(0);
  const isEnabled = remainingCount > 0;

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .minDistance(MIN_DRAG_DISTANCE)
        .onStart(() => {
          const button = measure(buttonRef);
          const board = measure(boardRef);
          if (button && board) {
            offsetFromBoard.set({
              x: button.pageX - board.pageX,
              y: button.pageY - board.pageY,
            });
          }
        })
        .onUpdate(event => {
          const viewport = liveViewport.get();
          const x = event.x + offsetFromBoard.get().x;
          const y = event.y + offsetFromBoard.get().y;
          if (x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height) {
            updateDrag({
              id: UNPLACED_STONE_ID,
              color,
              ...convertToSheet(viewport, {x, y}),
            });
          } else {
            finishDrag(false);
          }
        })
        .onEnd((_event, isCompleted) => {
          dragEndTime.set(Date.now());
          finishDrag(isCompleted);
        }),
    [
      boardRef,
      buttonRef,
      color,
      dragEndTime,
      finishDrag,
      isEnabled,
      liveViewport,
      offsetFromBoard,
      updateDrag,
    ],
  );

  function handlePress(): void {
    if (Date.now() - dragEndTime.get() > PRESS_SUPPRESSION_MS) {
      viewModel.addStoneAtHogLine(color);
    }
  }

  const label = `+ ${getText(`color.${color}`)}`;
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.addButtonSlot}>
        <Touchable
          ref={buttonRef}
          aria-label={label}
          accessibilityHint={getText('house.remainingStones', {
            count: remainingCount,
          })}
          disabled={!isEnabled}
          style={styles.addButton}
          onPress={handlePress}>
          <StoneGlyph color={color} size={isNarrow ? 16 : 22} />
          <Text variant={isNarrow ? 'label' : 'strong'}>{label}</Text>
          <Text variant="label" color="muted">
            {remainingCount}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
}
