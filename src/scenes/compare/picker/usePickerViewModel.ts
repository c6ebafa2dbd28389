import {useMemo, useState} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectSortedRecords} from 'data/redux/selectors';
import {getRelation, partitionByRelation} from 'domain/comparison';
import type {Situation, SituationRecord} from 'domain/types';
import {formatRelativeTime} from 'formatters/date';
import {getText} from 'i18n';

interface PickerViewModel {
  records: SituationRecord[];
  hasHiddenRecords: boolean;
  formatCaption: (record: SituationRecord) => string;
  showAllRecords: () => void;
}

export function usePickerViewModel(situation: Situation): PickerViewModel {
  const allRecords = useAppSelector(selectSortedRecords);
  const [isExpanded, setIsExpanded] = useState(false);
  const {relatedRecords, unrelatedRecords, hasDuplicationLink} = useMemo(
    () => partitionByRelation(situation, allRecords),
    [allRecords, situation],
  );
  const hasHiddenRecords =
    hasDuplicationLink && !isExpanded && unrelatedRecords.length > 0;

  return {
    records: hasHiddenRecords
      ? relatedRecords
      : [...relatedRecords, ...unrelatedRecords],
    hasHiddenRecords,
    formatCaption: record => {
      const relation = getRelation(situation, record.situation);
      return relation
        ? getText(`compare.relation.${relation}`)
        : formatRelativeTime(record.situation.updatedAt, Date.now());
    },
    showAllRecords: () => setIsExpanded(true),
  };
}
