import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import type {MenuItem} from 'components/ActionMenu';
import {useExclusiveTask} from 'components/hooks/useExclusiveTask';
import {useToast} from 'components/Toast';
import {exportSituation} from 'data/backup/export';
import {useAppDispatch} from 'data/redux/hooks';
import {settingsActions} from 'data/redux/settings';
import {situationActions} from 'data/redux/situations';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import {useServices} from 'services/context';
import {useScreenLayout} from 'theme';
import {EDITOR_TABS, type EditorTab, type Navigation} from '../routes';

type EditorOverlay = 'menu' | 'deleteConfirmation';

interface EditorViewModel {
  isSplit: boolean;
  tabs: readonly EditorTab[];
  activeTab: EditorTab;
  overlay: EditorOverlay | null;
  menuItems: MenuItem[];
  selectTab: (tab: EditorTab) => void;
  openBrief: () => void;
  openMenu: () => void;
  closeOverlay: () => void;
  deleteSituation: () => void;
  goBack: () => void;
}

export function useEditorViewModel(
  record: SituationRecord,
  initialTab: EditorTab,
): EditorViewModel {
  const situationId = record.situation.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const showToast = useToast();
  const {sharing} = useServices();
  const runExport = useExclusiveTask(() =>
    showToast(getText('brief.shareFailed'), 'warning'),
  );
  const {isSplit} = useScreenLayout();
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const [overlay, setOverlay] = useState<EditorOverlay | null>(null);
  // In the split layout the house has its own panel.
  const tabs: readonly EditorTab[] = isSplit
    ? EDITOR_TABS.slice(1)
    : EDITOR_TABS;

  useEffect(() => {
    dispatch(
      settingsActions.updateSettings({lastOpenedSituationId: situationId}),
    );
  }, [dispatch, situationId]);

  function openDuplicate(): void {
    const {payload: duplicate} = dispatch(
      situationActions.duplicateSituation(record),
    );
    navigation.popTo('Editor', {
      situationId: duplicate.situation.id,
      initialTab: selectedTab,
    });
    showToast(getText('editor.editingCopy'), 'success');
  }

  const menuItems: MenuItem[] = [
    {
      icon: 'play-circle-outline',
      label: getText('analysis.open'),
      onPress: () => navigation.navigate('Analysis', {situationId}),
    },
    {
      icon: 'compare-horizontal',
      label: getText('editor.compare'),
      onPress: () => navigation.navigate('Compare', {situationId}),
    },
    {
      icon: 'content-copy',
      label: getText('common.duplicate'),
      onPress: openDuplicate,
    },
    {
      icon: 'tray-arrow-up',
      label: getText('backup.exportSituation'),
      onPress: () =>
        runExport(() => sharing.shareJsonFile(exportSituation(record))),
    },
    {
      icon: 'trash-can-outline',
      label: getText('common.delete'),
      isDestructive: true,
      onPress: () => setOverlay('deleteConfirmation'),
    },
  ];

  return {
    isSplit,
    tabs,
    activeTab: tabs.includes(selectedTab) ? selectedTab : tabs[0],
    overlay,
    menuItems,
    selectTab: tab => {
      Keyboard.dismiss();
      setSelectedTab(tab);
    },
    openBrief: () => navigation.navigate('Brief', {situationId}),
    openMenu: () => setOverlay('menu'),
    closeOverlay: () => setOverlay(null),
    deleteSituation: () => {
      navigation.popToTop();
      dispatch(situationActions.deleteSituation(situationId));
    },
    goBack: () => navigation.goBack(),
  };
}
