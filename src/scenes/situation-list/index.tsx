import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionMenu} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {DeleteSituationDialog} from 'components/Dialog/DeleteSituationDialog';
import {EmptyState} from 'components/EmptyState';
import {Footer} from 'components/Footer';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {RecordList} from 'components/RecordList';
import {Screen} from 'components/Screen';
import {formatRelativeTime} from 'formatters/date';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import {BookNotices} from './BookNotices';
import {EmptyBook} from './EmptyBook';
import {NewSituationSheet} from './new-situation';
import {SearchField} from './SearchField';
import {createRowMenuItems, SituationRow} from './SituationRow';
import styles from './styles';
import {useNoticesViewModel} from './useNoticesViewModel';
import {useSituationListViewModel} from './useSituationListViewModel';

export function SituationListScene(): ReactElement {
  const viewModel = useSituationListViewModel();
  const {overlay, rowActions, currentTime} = viewModel;
  const noticesViewModel = useNoticesViewModel();
  const {isShort} = useScreenLayout();
  const areNoticesLast = viewModel.isBookEmpty && !isShort;

  const notices = noticesViewModel.hasNotices ? (
    <BookNotices viewModel={noticesViewModel} />
  ) : null;

  const noResults = (
    <EmptyState
      illustration="magnify"
      title={getText('situationList.noResultsTitle')}
      message={getText('situationList.noResultsMessage')}
    />
  );

  // This scene stays mounted under Settings, so a new language must remount its memoized rows.
  return (
    <Screen key={viewModel.language}>
      <Header
        title={getText('situationList.title')}
        leading={
          <View style={styles.logo}>
            <Logo size={28} />
          </View>
        }>
        <IconButton
          icon="school-outline"
          label={getText('playbook.title')}
          onPress={viewModel.openPlaybook}
        />
        <IconButton
          icon="cog-outline"
          label={getText('settings.title')}
          onPress={viewModel.openSettings}
        />
      </Header>
      {!viewModel.isBookEmpty && (
        <SearchField query={viewModel.query} onChange={viewModel.setQuery} />
      )}
      <RecordList
        ref={viewModel.listRef}
        data={viewModel.records}
        renderItem={({item}) => (
          <SituationRow
            record={item}
            updateTimeText={formatRelativeTime(
              item.situation.updatedAt,
              currentTime,
            )}
            actions={rowActions}
          />
        )}
        ListHeaderComponent={areNoticesLast ? null : notices}
        ListEmptyComponent={
          viewModel.isBookEmpty ? (
            <EmptyBook onBrowse={viewModel.openPlaybook} />
          ) : (
            noResults
          )
        }
        ListFooterComponent={areNoticesLast ? notices : null}
      />
      <Footer>
        <Button
          variant="primary"
          icon="plus"
          label={getText('situationList.newSituation')}
          onPress={viewModel.openNewSituation}
        />
      </Footer>

      {overlay?.type === 'newSituation' && (
        <NewSituationSheet
          onCreate={viewModel.createSituation}
          onClose={viewModel.closeOverlay}
        />
      )}
      {overlay?.type === 'rowMenu' && (
        <ActionMenu
          title={overlay.record.situation.title}
          items={createRowMenuItems(overlay.record, rowActions)}
          onClose={viewModel.closeOverlay}
        />
      )}
      {overlay?.type === 'deleteConfirmation' && (
        <DeleteSituationDialog
          situationTitle={overlay.record.situation.title}
          onConfirm={() => viewModel.deleteRecord(overlay.record)}
          onClose={viewModel.closeOverlay}
        />
      )}
    </Screen>
  );
}
