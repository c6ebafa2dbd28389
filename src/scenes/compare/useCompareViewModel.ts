import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useBackButton} from 'components/hooks/useBackButton';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectRecord} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {compareByCreationTime} from 'domain/situation';
import type {SituationRecord} from 'domain/types';
import type {Navigation} from '../routes';

interface CompareViewModel {
  /** The older situation first. Null while the picker is shown. */
  comparedRecords: SituationRecord[] | null;
  openPicker: () => void;
  selectOtherRecord: (otherRecord: SituationRecord) => void;
  openRecord: (record: SituationRecord) => void;
  openDuplicate: () => void;
  goBack: () => void;
}

export function useCompareViewModel(record: SituationRecord): CompareViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const [otherId, setOtherId] = useState(record.situation.duplicatedFromId);
  const [isChanging, setIsChanging] = useState(false);
  const otherRecord = useAppSelector(state => selectRecord(state, otherId));

  const recordPair = useMemo(
    () =>
      otherRecord ? [otherRecord, record].sort(compareByCreationTime) : null,
    [otherRecord, record],
  );

  const cancelChange = (): void => setIsChanging(false);
  useBackButton(cancelChange, isChanging);

  function openRecord({situation}: SituationRecord): void {
    navigation.popTo('Editor', {situationId: situation.id});
  }

  const openDuplicate = useDoubleTapGuard(() =>
    openRecord(dispatch(situationActions.duplicateSituation(record)).payload),
  );

  return {
    comparedRecords: isChanging ? null : recordPair,
    openPicker: () => setIsChanging(true),
    selectOtherRecord: ({situation}) => {
      setOtherId(situation.id);
      setIsChanging(false);
    },
    openRecord,
    openDuplicate,
    goBack: isChanging ? cancelChange : () => navigation.goBack(),
  };
}
