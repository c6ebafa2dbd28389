import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';
import {useAnimatedRef, type AnimatedRef} from 'react-native-reanimated';
import {useAnnouncement} from 'components/hooks/useAnnouncement';
import {useBackButton} from 'components/hooks/useBackButton';
import {useMeasuredSize} from 'components/hooks/useMeasuredSize';
import {useStableCallback} from 'components/hooks/useStableCallback';
import type {NoteProps} from 'components/Note';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectCount} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {useSetting} from 'data/redux/useSetting';
import type {CountResult} from 'domain/count';
import {listProtectedStoneIds} from 'domain/guardRules';
import {resolvePosition} from 'domain/placement';
import {hasMoreStonesThanThrown} from 'domain/setupChecks';
import {NEW_STONE_POSITION} from 'domain/stones';
import type {
  BoardOrientation,
  SheetStone,
  SituationRecord,
  Stone,
  StoneColor,
} from 'domain/types';
import {formatCount} from 'formatters/count';
import {getText} from 'i18n';
import {previewFirstCall, type ShotPreview} from 'simulation';
import {useBoardCamera, type BoardCamera} from './board/useBoardCamera';
import {useStoneDrag, type StoneDrag} from './board/useStoneDrag';
import {useStoneActions, type StoneActions} from './useStoneActions';

export interface HouseViewModel {
  count: CountResult;
  shot: ShotPreview | undefined;
  protectedStoneIds: string[];
  ruleHint: NoteProps | null;
  selectedStone: Stone | undefined;
  menuStone: Stone | undefined;
  isConfirmingClear: boolean;
  nextOrientation: BoardOrientation;
  boardRef: AnimatedRef<View>;
  isBoardMeasured: boolean;
  camera: BoardCamera;
  drag: StoneDrag;
  stoneActions: StoneActions;
  handleBoardLayout: (event: LayoutChangeEvent) => void;
  addStoneAtHogLine: (color: StoneColor) => void;
  flipBoard: () => void;
  requestClear: () => void;
  clearStones: () => void;
  closeOverlay: () => void;
}

function getRuleHint(
  record: SituationRecord,
  protectedCount: number,
): NoteProps | null {
  if (hasMoreStonesThanThrown(record)) {
    return {text: getText('house.tooManyStones')};
  }
  return protectedCount > 0
    ? {
        icon: 'shield',
        text: getText('house.protectedStones', {count: protectedCount}),
      }
    : null;
}

export function useHouseViewModel(
  record: SituationRecord,
  isVisible: boolean,
): HouseViewModel {
  const situationId = record.situation.id;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const count = useAppSelector(state => selectCount(state, situationId));
  const [orientation, setOrientation] = useSetting('boardOrientation');
  const [selectedStoneId, setSelectedStoneId] = useState<string>();
  const [menuStoneId, setMenuStoneId] = useState<string>();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [boardSize, handleBoardLayout] = useMeasuredSize();
  const boardRef = useAnimatedRef<View>();
  const camera = useBoardCamera(boardSize);
  const {revealStone} = camera;

  const selectedStone = record.stones.find(
    stone => stone.id === selectedStoneId,
  );
  const protectedStoneIds = listProtectedStoneIds(record);
  const nextOrientation =
    orientation === 'skipView' ? 'throwerView' : 'skipView';

  const selectStone = useStableCallback((stone: SheetStone | null) => {
    // The nudge panel shortens the board; committing the scale stops the stones from shrinking.
    if (stone && !selectedStone && !camera.isZoomed) {
      camera.commitViewport({
        ...camera.viewport,
        centerY: (camera.viewport.centerY + stone.y) / 2,
      });
    }
    setSelectedStoneId(stone?.id);
  });
  const stoneActions = useStoneActions(
    situationId,
    selectStone,
    setMenuStoneId,
  );
  const drag = useStoneDrag(record.stones, stoneActions);

  useEffect(() => {
    if (selectedStone) {
      revealStone(selectedStone);
    }
  }, [boardSize, revealStone, selectedStone]);
  useBackButton(
    () => selectStone(null),
    isFocused && isVisible && selectedStone !== undefined,
  );
  useAnnouncement(formatCount(count));

  return {
    count,
    shot: useMemo(() => previewFirstCall(record), [record]),
    protectedStoneIds,
    ruleHint: getRuleHint(record, protectedStoneIds.length),
    selectedStone,
    menuStone: record.stones.find(stone => stone.id === menuStoneId),
    isConfirmingClear,
    nextOrientation,
    boardRef,
    isBoardMeasured: boardSize !== null,
    camera,
    drag,
    stoneActions,
    handleBoardLayout,
    addStoneAtHogLine: color => {
      stoneActions.addStone(color, NEW_STONE_POSITION);
      revealStone(resolvePosition(NEW_STONE_POSITION, record.stones));
    },
    flipBoard: () => setOrientation(nextOrientation),
    requestClear: () => setIsConfirmingClear(true),
    clearStones: () => dispatch(situationActions.clearStones(situationId)),
    closeOverlay: () => {
      setMenuStoneId(undefined);
      setIsConfirmingClear(false);
    },
  };
}
