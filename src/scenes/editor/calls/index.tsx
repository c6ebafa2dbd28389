import type {ReactElement} from 'react';
import {View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {ActionMenu} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Footer} from 'components/Footer';
import {Note} from 'components/Note';
import {ScrollArea} from 'components/ScrollArea';

import type {SituationRecord} from 'domain/types';
import {formatCallName} from 'formatters/call';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {UndoButtons} from '../UndoButtons';
import {CallItem} from './CallItem';
import styles from './styles';
import {useCallsViewModel} from './useCallsViewModel';

// By default a dragged row is translucent, and its text mixes with the row under it.
const DRAGGED_CELL_STYLE = {opacity: 1};

export function CallsTab({record}: {record: SituationRecord}): ReactElement {
  const viewModel = useCallsViewModel(record);
  const {menuCall} = viewModel;
  const {isSplit} = useScreenLayout();
  return (
    <>
      {record.calls.length === 0 ? (
        <ScrollArea>
          <EmptyState
            illustration="bullseye-arrow"
            title={getText('call.none')}
            message={getText('calls.emptyMessage')}>
            <Button
              variant="pill"
              icon="play"
              label={getText('analysis.open')}
              onPress={viewModel.openAnalysis}
            />
          </EmptyState>
        </ScrollArea>
      ) : (
        <ReorderableList
          data={record.calls}
          keyExtractor={call => call.id}
          renderItem={({item}) => (
            <CallItem record={record} call={item} viewModel={viewModel} />
          )}
          cellAnimations={DRAGGED_CELL_STYLE}
          indicatorStyle="white"
          style={styles.list}
          contentContainerStyle={styles.listContent}
          onReorder={({from, to}) => viewModel.moveCall(from, to)}
        />
      )}
      <Footer>
        {viewModel.hint !== null && <Note text={viewModel.hint} />}
        <View style={styles.footerRow}>
          <Button
            style={styles.addButton}
            variant="primary"
            icon="plus"
            label={getText('call.add')}
            disabled={!viewModel.canAddCall}
            onPress={viewModel.addCall}
          />
          {!isSplit && <UndoButtons situationId={record.situation.id} />}
        </View>
      </Footer>
      {menuCall && (
        <ActionMenu
          title={`${menuCall.order + 1} · ${formatCallName(menuCall)}`}
          items={viewModel.createMenuItems(menuCall)}
          onClose={viewModel.closeMenu}
        />
      )}
    </>
  );
}
