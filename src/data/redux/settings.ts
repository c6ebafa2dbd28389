import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from 'domain/types';
import {situationActions} from './situations';

export const {actions: settingsActions, reducer: settingsReducer} = createSlice(
  {
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
      updateSettings(
        state,
        {payload: changes}: PayloadAction<Partial<Settings>>,
      ) {
        Object.assign(state, changes);
      },
    },
    extraReducers: builder =>
      builder.addCase(
        situationActions.deleteSituation,
        (state, {payload: situationId}) => {
          if (state.lastOpenedSituationId === situationId) {
            state.lastOpenedSituationId = null;
          }
        },
      ),
  },
);
