import type {ReactElement} from 'react';
import {Header} from 'components/Header';
import {HeaderAction} from 'components/Header/HeaderAction';
import {Screen} from 'components/Screen';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {ComparePicker} from './picker';
import {SideBySide} from './side-by-side';
import {useCompareViewModel} from './useCompareViewModel';

export function CompareScene({
  record,
}: {
  record: SituationRecord;
}): ReactElement {
  const viewModel = useCompareViewModel(record);
  const {comparedRecords} = viewModel;
  return (
    <Screen>
      <Header
        title={getText(comparedRecords ? 'compare.title' : 'editor.compare')}
        onBack={viewModel.goBack}>
        {comparedRecords && (
          <HeaderAction
            icon="swap-horizontal"
            label={getText('compare.change')}
            onPress={viewModel.openPicker}
          />
        )}
      </Header>
      {comparedRecords ? (
        <SideBySide records={comparedRecords} onOpen={viewModel.openRecord} />
      ) : (
        <ComparePicker
          situation={record.situation}
          onSelect={viewModel.selectOtherRecord}
          onDuplicate={viewModel.openDuplicate}
        />
      )}
    </Screen>
  );
}
