import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Book, LoadResult} from '../storage/loadBook';
import type {WriteFailure} from '../storage/writeQueue';

interface StorageStatus {
  loadProgress: number;
  hasLoadFailed: boolean;
  unreadableIds: string[];
  restoredCount: number;
  isLoadReportDismissed: boolean;
  /** The slice references that are on disk. */
  savedBook: Book | null;
  writeFailure: WriteFailure | null;
}

const initialState: StorageStatus = {
  loadProgress: 0,
  hasLoadFailed: false,
  unreadableIds: [],
  restoredCount: 0,
  isLoadReportDismissed: false,
  savedBook: null,
  writeFailure: null,
};

export const {actions: storageActions, reducer: storageStatusReducer} =
  createSlice({
    name: 'storageStatus',
    initialState,
    reducers: {
      reportLoadProgress(state, {payload: fraction}: PayloadAction<number>) {
        state.loadProgress = fraction;
      },
      reportLoadSuccess(state, {payload: result}: PayloadAction<LoadResult>) {
        state.savedBook = result.book;
        state.unreadableIds = result.unreadableIds;
        state.restoredCount = result.restoredCount;
      },
      reportLoadFailure(state) {
        state.hasLoadFailed = true;
      },
      reportWriteSuccess(state, {payload: book}: PayloadAction<Book>) {
        state.savedBook = book;
        state.writeFailure = null;
      },
      reportWriteFailure(
        state,
        {payload: failure}: PayloadAction<WriteFailure>,
      ) {
        state.writeFailure = failure;
      },
      dismissLoadReport(state) {
        state.isLoadReportDismissed = true;
      },
    },
  });
