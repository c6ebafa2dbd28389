import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useAnnouncement} from 'components/hooks/useAnnouncement';
import {useBackButton} from 'components/hooks/useBackButton';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectCount} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import type {CountResult} from 'domain/count';
import type {SituationRecord, Stone} from 'domain/types';
import {formatCount} from 'formatters/count';
import {useStoneActions, type StoneActions} from './useStoneActions';

interface HouseViewModel {
  count: CountResult;
  selectedStone: Stone | undefined;
  menuStone: Stone | undefined;
  isConfirmingClear: boolean;
  stoneActions: StoneActions;
  requestClear: () => void;
  clearStones: () => void;
  closeOverlay: () => void;
}

export function useHouseViewModel(
  record: SituationRecord,
  isVisible: boolean,
): HouseViewModel {
  const situationId = record.situation.id;
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const count = useAppSelector(state => selectCount(state, situationId));
  const [selectedStoneId, setSelectedStoneId] = useState<string | null>(null);
  const [menuStoneId, setMenuStoneId] = useState<string | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const selectedStone = record.stones.find(
    stone => stone.id === selectedStoneId,
  );

  useBackButton(
    () => setSelectedStoneId(null),
    isFocused && isVisible && selectedStone !== undefined,
  );

  useAnnouncement(formatCount(count));

  return {
    count,
    selectedStone,
    menuStone: record.stones.find(stone => stone.id === menuStoneId),
    isConfirmingClear,
    stoneActions: useStoneActions(
      situationId,
      setSelectedStoneId,
      setMenuStoneId,
    ),
    requestClear: () => setIsConfirmingClear(true),
    clearStones: () => dispatch(situationActions.clearStones(situationId)),
    closeOverlay: () => {
      setMenuStoneId(null);
      setIsConfirmingClear(false);
    },
  };
}
