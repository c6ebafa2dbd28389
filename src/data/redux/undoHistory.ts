import type {UnknownAction} from '@reduxjs/toolkit';
import type {RecordsById} from 'domain/types';
import {
  getEditedSituationId,
  situationActions,
  type Snapshot,
} from './situations';
import type {AppThunk, RootState} from './store';

const MAX_UNDO_STEPS = 100;

export type HistoryDirection = 'undo' | 'redo';

/** Two stacks of snapshots of the situation edited last. Never stored. */
export interface UndoHistory extends Record<HistoryDirection, Snapshot[]> {
  situationId: string | null;
}

export const EMPTY_UNDO_HISTORY: UndoHistory = {
  situationId: null,
  undo: [],
  redo: [],
};

/** Returns `history` after `action` has changed `previousRecords` into `records`. */
export function updateUndoHistory(
  history: UndoHistory,
  action: UnknownAction,
  previousRecords: RecordsById,
  records: RecordsById,
): UndoHistory {
  const situationId = getEditedSituationId(action);
  if (situationId === undefined || previousRecords === records) {
    return history;
  }
  const {stones, calls} = previousRecords[situationId];
  if (
    stones === records[situationId].stones &&
    calls === records[situationId].calls
  ) {
    return history;
  }

  const snapshot = {stones, calls};
  const {undo, redo} =
    history.situationId === situationId ? history : EMPTY_UNDO_HISTORY;
  if (situationActions.undoEdit.match(action)) {
    return {situationId, undo: undo.slice(0, -1), redo: [...redo, snapshot]};
  }
  if (situationActions.redoEdit.match(action)) {
    return {situationId, undo: [...undo, snapshot], redo: redo.slice(0, -1)};
  }
  // A held nudge button is one step, as a drag is.
  if (situationActions.moveStone.match(action) && action.payload.isRepeat) {
    return history;
  }
  return {
    situationId,
    undo: [...undo, snapshot].slice(-MAX_UNDO_STEPS),
    redo: [],
  };
}

export function selectNextSnapshot(
  {undoHistory}: RootState,
  situationId: string,
  direction: HistoryDirection,
): Snapshot | undefined {
  return undoHistory.situationId === situationId
    ? undoHistory[direction].at(-1)
    : undefined;
}

export function stepHistory(
  situationId: string,
  direction: HistoryDirection,
): AppThunk {
  return (dispatch, getState) => {
    const snapshot = selectNextSnapshot(getState(), situationId, direction);
    const createAction =
      direction === 'undo'
        ? situationActions.undoEdit
        : situationActions.redoEdit;
    if (snapshot) {
      dispatch(createAction(situationId, snapshot));
    }
  };
}
