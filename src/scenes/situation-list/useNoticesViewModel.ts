import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {storageActions} from 'data/redux/storageStatus';
import {useSetting} from 'data/redux/useSetting';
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
  const [isAcknowledged, setIsAcknowledged] = useSetting('noticeAcknowledged');
  const isNoticeVisible = !isAcknowledged;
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
    acknowledgeNotice: () => setIsAcknowledged(true),
    dismissLoadWarnings: () => dispatch(storageActions.dismissLoadReport()),
  };
}
