import type {Settings} from 'domain/types';
import {useAppDispatch, useAppSelector} from './hooks';
import {settingsActions} from './settings';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.settings[name]),
    value => dispatch(settingsActions.updateSettings({[name]: value})),
  ];
}
