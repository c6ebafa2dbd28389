import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {listPlaybookKeys, type PlaybookKey} from 'data/playbook';
import type {PlaybookGroup} from 'data/playbook/types';
import type {SituationRecord} from 'domain/types';
import type {Navigation} from '../routes';
import {createTranslatedRecord} from './createTranslatedRecord';

interface PlaybookViewModel {
  group: PlaybookGroup;
  entries: {key: PlaybookKey; record: SituationRecord}[];
  setGroup: (group: PlaybookGroup) => void;
  openEntry: (entryKey: PlaybookKey) => void;
  goBack: () => void;
}

export function usePlaybookViewModel(): PlaybookViewModel {
  const navigation = useNavigation<Navigation>();
  const [group, setGroup] = useState<PlaybookGroup>('hammer');
  return {
    group,
    entries: useMemo(
      () =>
        listPlaybookKeys(group).map(key => ({
          key,
          record: createTranslatedRecord(key),
        })),
      [group],
    ),
    setGroup,
    openEntry: entryKey => navigation.navigate('PlaybookEntry', {entryKey}),
    goBack: () => navigation.goBack(),
  };
}
