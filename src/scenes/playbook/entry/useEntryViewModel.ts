import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useToast} from 'components/Toast';
import type {PlaybookKey} from 'data/playbook';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectRecord} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {previewFirstCall, type ShotPreview} from 'simulation';
import type {Navigation} from '../../routes';
import {createTranslatedRecord} from '../createTranslatedRecord';

interface EntryViewModel {
  record: SituationRecord;
  shot: ShotPreview | undefined;
  isAdded: boolean;
  playEntry: () => void;
  addToBook: () => void;
  openCopy: () => void;
  goBack: () => void;
}

export function useEntryViewModel(entryKey: PlaybookKey): EntryViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const showToast = useToast();
  const record = useMemo(() => createTranslatedRecord(entryKey), [entryKey]);
  const [copyId, setCopyId] = useState('');

  const addToBook = useDoubleTapGuard(() => {
    const copy = createTranslatedRecord(entryKey);
    dispatch(situationActions.addRecords([copy]));
    setCopyId(copy.situation.id);
    showToast(getText('playbook.added'), 'success');
  });

  return {
    record,
    shot: useMemo(() => previewFirstCall(record), [record]),
    isAdded: useAppSelector(state => selectRecord(state, copyId) !== undefined),
    playEntry: () => navigation.navigate('UnsavedAnalysis', {record}),
    addToBook,
    openCopy: () =>
      navigation.reset({
        index: 1,
        routes: [
          {name: 'SituationList'},
          {name: 'Editor', params: {situationId: copyId}},
        ],
      }),
    goBack: () => navigation.goBack(),
  };
}
