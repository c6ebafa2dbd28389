import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Footer} from 'components/Footer';
import {RecordList} from 'components/RecordList';
import {SituationSummary} from 'components/SituationSummary';
import type {Situation, SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {usePickerViewModel} from './usePickerViewModel';

interface Props {
  situation: Situation;
  onSelect: (record: SituationRecord) => void;
  onDuplicate: () => void;
}

export function ComparePicker({
  situation,
  onSelect,
  onDuplicate,
}: Props): ReactElement {
  const {records, hasHiddenRecords, formatCaption, showAllRecords} =
    usePickerViewModel(situation);
  return (
    <>
      <RecordList
        data={records}
        renderItem={({item}) => (
          <SituationSummary
            record={item}
            caption={formatCaption(item)}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="compare-horizontal"
            title={getText('compare.emptyTitle')}
            message={getText('compare.emptyMessage')}
          />
        }
      />
      <Footer>
        {records.length === 0 && (
          <Button
            variant="primary"
            icon="content-copy"
            label={getText('common.duplicate')}
            onPress={onDuplicate}
          />
        )}
        {hasHiddenRecords && (
          <Button label={getText('compare.showAll')} onPress={showAllRecords} />
        )}
      </Footer>
    </>
  );
}
