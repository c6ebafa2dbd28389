import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {settingsActions} from 'data/redux/settings';
import {storageActions} from 'data/redux/storageStatus';
import {getText} from 'i18n';

export interface NoticesViewModel {
  hasNotices: boolean;
  isNoticeVisible: boolean;
  loadWarnings: string[];
  acknowledgeNotice: () => void;
  dismissLoadWarnings: () => void;
}

export function useNoticesViewModel(): NoticesViewModel {
  const dispatch = useAppDispatch();
  const isNoticeVisible = useAppSelector(
    state => !state.settings.noticeAcknowledged,
  );
  const isDismissed = useAppSelector(
    state => state.storageStatus.isLoadReportDismissed,
  );
  const unreadableCount = useAppSelector(
    state => state.storageStatus.unreadableIds.length,
  );
  const restoredCount = useAppSelector(
    state => state.storageStatus.restoredCount,
  );

  const loadWarnings: string[] = [];
  if (unreadableCount > 0 && !isDismissed) {
    loadWarnings.push(
      getText('situationList.unreadable', {count: unreadableCount}),
    );
  }
  if (restoredCount > 0 && !isDismissed) {
    loadWarnings.push(
      getText('situationList.restored', {count: restoredCount}),
    );
  }

  return {
    hasNotices: isNoticeVisible || loadWarnings.length > 0,
    isNoticeVisible,
    loadWarnings,
    acknowledgeNotice: () =>
      dispatch(settingsActions.updateSettings({noticeAcknowledged: true})),
    dismissLoadWarnings: () => dispatch(storageActions.dismissLoadReport()),
  };
}
