import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {FlatList} from 'react-native';
import {useDoubleTapGuard} from 'components/hooks/useDoubleTapGuard';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSortedRecords} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {useSetting} from 'data/redux/useSetting';
import {filterRecords} from 'domain/search';
import type {NewSituationFields} from 'domain/situation';
import type {LanguageSetting, SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import type {Navigation} from '../routes';
import type {RowActions} from './SituationRow';
import {useCurrentTime} from './useCurrentTime';

type ListOverlay =
  | {type: 'newSituation'}
  | {type: 'rowMenu' | 'deleteConfirmation'; record: SituationRecord};

interface SituationListViewModel {
  listRef: RefObject<FlatList<SituationRecord> | null>;
  records: SituationRecord[];
  isBookEmpty: boolean;
  language: LanguageSetting;
  currentTime: number;
  query: string;
  overlay: ListOverlay | null;
  rowActions: RowActions;
  setQuery: (query: string) => void;
  openNewSituation: () => void;
  openPlaybook: () => void;
  openSettings: () => void;
  createSituation: (fields: NewSituationFields) => void;
  deleteRecord: (record: SituationRecord) => void;
  closeOverlay: () => void;
}

/** Keeps its last value under another scene, so that an edit does not sort the book. */
function useSortedRecordsWhileFocused(): SituationRecord[] {
  const isFocused = useIsFocused();
  const latestRecords = useAppSelector(state =>
    isFocused ? selectSortedRecords(state) : null,
  );
  const [records, setRecords] = useState(latestRecords ?? []);
  if (latestRecords && latestRecords !== records) {
    setRecords(latestRecords);
  }
  return records;
}

export function useSituationListViewModel(): SituationListViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const showToast = useToast();
  const [language] = useSetting('language');
  const listRef = useRef<FlatList<SituationRecord>>(null);
  const [overlay, setOverlay] = useState<ListOverlay | null>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const allRecords = useSortedRecordsWhileFocused();
  const records = useMemo(
    () => filterRecords(allRecords, deferredQuery),
    [allRecords, deferredQuery],
  );

  // A created or edited situation moves to the top, which may be off screen.
  const newestTimestamp = records.at(0)?.situation.updatedAt;
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [newestTimestamp, deferredQuery]);

  const duplicateRecord = useDoubleTapGuard((record: SituationRecord) => {
    dispatch(situationActions.duplicateSituation(record));
    showToast(getText('situation.duplicated'), 'success');
  });

  const createSituation = useDoubleTapGuard((fields: NewSituationFields) => {
    const {payload: record} = dispatch(
      situationActions.createSituation(fields),
    );
    setOverlay(null);
    setQuery('');
    navigation.navigate('Editor', {situationId: record.situation.id});
  });

  const rowActions = useMemo<RowActions>(
    () => ({
      openRecord: record =>
        navigation.navigate('Editor', {situationId: record.situation.id}),
      openMenu: record => setOverlay({type: 'rowMenu', record}),
      requestDeletion: record =>
        setOverlay({type: 'deleteConfirmation', record}),
      duplicateRecord,
    }),
    [duplicateRecord, navigation],
  );

  return {
    listRef,
    records,
    isBookEmpty: allRecords.length === 0,
    language,
    currentTime: useCurrentTime(),
    query,
    overlay,
    rowActions,
    setQuery,
    openNewSituation: () => {
      // The second tap on Create reaches this button while the editor slides in.
      if (navigation.isFocused()) {
        setOverlay({type: 'newSituation'});
      }
    },
    openPlaybook: () => navigation.navigate('Playbook'),
    openSettings: () => navigation.navigate('Settings'),
    createSituation,
    deleteRecord: record =>
      dispatch(situationActions.deleteSituation(record.situation.id)),
    closeOverlay: () => setOverlay(null),
  };
}
