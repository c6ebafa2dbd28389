import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectLoadStatus, type LoadStatus} from 'data/redux/selectors';
import {flushWrites} from 'data/redux/store';
import {useSetting} from 'data/redux/useSetting';
import type {BoardOrientation} from 'domain/types';
import {getText} from 'i18n';

interface ShellViewModel {
  boardOrientation: BoardOrientation;
  loadStatus: LoadStatus;
  loadProgress: number;
  hasSaveFailed: boolean;
  retrySave: () => void;
}

export function useShellViewModel(): ShellViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [boardOrientation] = useSetting('boardOrientation');
  const loadStatus = useAppSelector(selectLoadStatus);
  const loadProgress = useAppSelector(
    state => state.storageStatus.loadProgress,
  );
  const writeFailure = useAppSelector(
    state => state.storageStatus.writeFailure,
  );

  // Leaving the foreground may be the last chance to write, and returning to it
  // may follow the user freeing disk space.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      () => void dispatch(flushWrites()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (writeFailure === 'retrying') {
      showToast(getText('app.saveRetrying'), 'warning');
    }
  }, [showToast, writeFailure]);

  return {
    boardOrientation,
    loadStatus,
    loadProgress,
    hasSaveFailed: writeFailure === 'failed',
    retrySave: () => void dispatch(flushWrites()),
  };
}
