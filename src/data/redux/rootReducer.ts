import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {settingsReducer} from './settings';
import {situationsReducer} from './situations';
import {storageStatusReducer} from './storageStatus';
import {
  EMPTY_UNDO_HISTORY,
  updateUndoHistory,
  type UndoHistory,
} from './undoHistory';

const slicesReducer = combineReducers({
  situations: situationsReducer,
  settings: settingsReducer,
  storageStatus: storageStatusReducer,
  undoHistory: (history: UndoHistory = EMPTY_UNDO_HISTORY) => history,
});

type SlicesState = ReturnType<typeof slicesReducer>;

/** The undo history is updated last, because it needs the records before and after. */
export function rootReducer(
  state: SlicesState | undefined,
  action: UnknownAction,
): SlicesState {
  const nextState = slicesReducer(state, action);
  const undoHistory = updateUndoHistory(
    nextState.undoHistory,
    action,
    (state ?? nextState).situations,
    nextState.situations,
  );
  return undoHistory === nextState.undoHistory
    ? nextState
    : {...nextState, undoHistory};
}
