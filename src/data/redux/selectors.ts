import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {calculateCount, type CountResult} from 'domain/count';
import {compareTimestamps} from 'domain/situation';
import type {Settings, SituationRecord} from 'domain/types';
import type {WriteFailure} from '../storage/writeQueue';
import type {RootState} from './store';

export type LoadStatus = 'loading' | 'loaded' | 'failed';
type SaveStatus = 'saving' | 'saved' | WriteFailure;

function compareByUpdateTime(
  first: SituationRecord,
  second: SituationRecord,
): number {
  return compareTimestamps(
    second.situation.updatedAt,
    first.situation.updatedAt,
  );
}

/** Most recently updated first. */
export const selectSortedRecords: (state: RootState) => SituationRecord[] =
  createSelector(
    [(state: RootState) => state.situations],
    situations => Object.values(situations).sort(compareByUpdateTime),
    {memoize: lruMemoize},
  );

export function selectRecord(
  state: RootState,
  situationId: string | null,
): SituationRecord | undefined {
  return situationId === null ? undefined : state.situations[situationId];
}

export const selectCount: (
  state: RootState,
  situationId: string,
) => CountResult = createSelector(
  [
    (state: RootState, situationId: string) =>
      selectRecord(state, situationId)?.stones,
  ],
  stones => calculateCount(stones ?? []),
);

export function selectLastOpenedRecord(
  state: RootState,
): SituationRecord | undefined {
  return selectRecord(state, state.settings.lastOpenedSituationId);
}

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectLoadStatus(state: RootState): LoadStatus {
  if (state.storageStatus.hasLoadFailed) {
    return 'failed';
  }
  return state._persist.rehydrated ? 'loaded' : 'loading';
}

export function selectSaveStatus(state: RootState): SaveStatus {
  const {savedBook, writeFailure} = state.storageStatus;
  return (
    writeFailure ??
    (savedBook?.situations === state.situations ? 'saved' : 'saving')
  );
}
