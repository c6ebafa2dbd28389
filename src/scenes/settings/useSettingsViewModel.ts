import {useNavigation} from '@react-navigation/native';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/selectors';
import {settingsActions} from 'data/redux/settings';
import type {Settings} from 'domain/types';
import {version} from '../../../package.json';

interface SettingsViewModel {
  settings: Settings;
  version: string;
  updateSettings: (changes: Partial<Settings>) => void;
  goBack: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return {
    settings: useAppSelector(selectSettings),
    version,
    updateSettings: changes =>
      dispatch(settingsActions.updateSettings(changes)),
    goBack: () => navigation.goBack(),
  };
}
