import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type PersistState} from 'redux-persist';
import type {FileSystem} from 'services/types';
import {createStorageEngine} from '../storage/engine';
import {rootReducer} from './rootReducer';
import {storageActions} from './storageStatus';

interface ThunkContext {
  flushStorage: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer> & {
  _persist: PersistState;
};
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Writes pending edits now, without the debounce. */
export function flushWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {flushStorage}) => flushStorage();
}

/** Creates the store and starts loading the book into it. */
export function createAppStore(fileSystem: FileSystem): AppStore {
  const engine = createStorageEngine(fileSystem, {
    onLoadProgress: fraction =>
      store.dispatch(storageActions.reportLoadProgress(fraction)),
    onLoadSuccess: result =>
      store.dispatch(storageActions.reportLoadSuccess(result)),
    onLoadFailure: () => store.dispatch(storageActions.reportLoadFailure()),
    onWriteSuccess: book =>
      store.dispatch(storageActions.reportWriteSuccess(book)),
    onWriteFailure: failure =>
      store.dispatch(storageActions.reportWriteFailure(failure)),
  });

  const persistConfig = {
    key: 'book',
    storage: engine,
    whitelist: ['situations', 'settings'],
    // The engine compares references, and serializes only the changed records.
    serialize: false,
    deserialize: false,
    // The default abandons a load after 5 s and continues with an empty book.
    timeout: 0,
  };

  async function flushStorage(): Promise<void> {
    await persistor.flush();
    await engine.flushWrites();
  }

  const store: AppStore = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {flushStorage}},
        // Both development checks traverse the whole book on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  return store;
}
