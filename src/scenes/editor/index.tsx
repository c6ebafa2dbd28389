import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActionMenu} from 'components/ActionMenu';
import {DeleteSituationDialog} from 'components/Dialog/DeleteSituationDialog';
import {Header} from 'components/Header';
import {HeaderAction} from 'components/Header/HeaderAction';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import type {EditorTab} from '../routes';
import {CallsTab} from './calls';
import {DetailsTab} from './details';
import {HouseTab} from './house';
import {SaveIndicator} from './SaveIndicator';
import styles from './styles';
import {TabPanel} from './TabPanel';
import {useEditorViewModel} from './useEditorViewModel';

interface Props {
  record: SituationRecord;
  initialTab?: EditorTab;
}

export function EditorScene({
  record,
  initialTab = 'house',
}: Props): ReactElement {
  const viewModel = useEditorViewModel(record, initialTab);
  const {activeTab, isSplit} = viewModel;
  const isHouseVisible = isSplit || activeTab === 'house';

  const tabList = (
    <SegmentedControl
      isTabList
      label={getText('editor.tabList')}
      segments={viewModel.tabs.map(tab => ({
        value: tab,
        label: getText(`editor.tab.${tab}`),
      }))}
      value={activeTab}
      style={styles.tabList}
      onChange={viewModel.selectTab}
    />
  );

  return (
    <Screen isWide={isSplit}>
      <Header
        title={record.situation.title}
        subtitle={<SaveIndicator />}
        onBack={viewModel.goBack}>
        <HeaderAction
          icon="clipboard-text-outline"
          label={getText('editor.brief')}
          onPress={viewModel.openBrief}
        />
        <IconButton
          icon="dots-vertical"
          label={getText('common.menu')}
          onPress={viewModel.openMenu}
        />
      </Header>

      {!isSplit && tabList}
      <View style={styles.panels}>
        <TabPanel isVisible={isHouseVisible}>
          <HouseTab record={record} isVisible={isHouseVisible} />
        </TabPanel>
        <TabPanel isVisible={activeTab !== 'house'}>
          {isSplit && tabList}
          {activeTab === 'calls' && <CallsTab record={record} />}
          <TabPanel isVisible={activeTab === 'details'}>
            <DetailsTab situation={record.situation} />
          </TabPanel>
        </TabPanel>
      </View>

      {viewModel.overlay === 'menu' && (
        <ActionMenu
          title={record.situation.title}
          items={viewModel.menuItems}
          onClose={viewModel.closeOverlay}
        />
      )}
      {viewModel.overlay === 'deleteConfirmation' && (
        <DeleteSituationDialog
          situationTitle={record.situation.title}
          onConfirm={viewModel.deleteSituation}
          onClose={viewModel.closeOverlay}
        />
      )}
    </Screen>
  );
}
