import {validateRecord} from 'domain/recordSchemas';
import type {SituationRecord} from 'domain/types';
import type {PickedDocument} from 'services/types';
import {processInBatches} from '../processInBatches';
import {situationActions} from '../redux/situations';
import {flushWrites, type AppThunk} from '../redux/store';
import {MAX_BACKUP_BYTES, parseBackup, type BackupError} from './format';
import {resolveImportedRecord} from './merge';

export interface ImportSummary {
  addedCount: number;
  skippedCount: number;
  unreadableCount: number;
}

export type ImportResult = ImportSummary | {error: BackupError};

export function importBackup(
  file: PickedDocument,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    if (file.byteCount > MAX_BACKUP_BYTES) {
      return {error: 'tooLarge'};
    }
    const backup = await file
      .readText()
      .then(parseBackup, () => ({error: 'unreadable' as const}));
    if ('error' in backup) {
      return backup;
    }

    const book = {...getState().situations};
    const unreadableIds = new Set(getState().storageStatus.unreadableIds);
    const addedRecords: SituationRecord[] = [];
    let unreadableCount = 0;

    function importEntry(entry: unknown): void {
      const record = validateRecord(entry);
      const addedRecord =
        record && resolveImportedRecord(record, book, unreadableIds);
      if (addedRecord) {
        book[addedRecord.situation.id] = addedRecord;
        addedRecords.push(addedRecord);
      } else if (!record) {
        unreadableCount += 1;
      }
    }
    await processInBatches(backup.entries, importEntry, onProgress);

    dispatch(situationActions.addRecords(addedRecords));
    await dispatch(flushWrites());
    const addedCount = addedRecords.length;
    return {
      addedCount,
      unreadableCount,
      skippedCount: backup.entries.length - addedCount - unreadableCount,
    };
  };
}
