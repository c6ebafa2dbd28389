import {
  hasNewerSchemaVersion,
  UUID_PATTERN,
  validateRecord,
  validateSettings,
} from 'domain/recordSchemas';
import {repairSourceLink} from 'domain/situation';
import {DEFAULT_SETTINGS, type RecordsById, type Settings} from 'domain/types';
import {processInBatches} from '../processInBatches';
import type {RevisionDirectory} from './revisionDirectory';

export const SETTINGS_ID = 'settings';

export interface Book {
  situations: RecordsById;
  settings: Settings;
}

export interface LoadResult {
  book: Book;
  unreadableIds: string[];
  /** Situations whose newest revision was invalid. */
  restoredCount: number;
}

interface LoadedDocument<Value> {
  value: Value;
  isNewest: boolean;
}

async function loadDocument<Value>(
  directory: RevisionDirectory,
  id: string,
  validateData: (data: unknown) => Value | null,
): Promise<LoadedDocument<Value> | null> {
  const revisions = directory.listRevisions(id);
  const contents = await Promise.all(
    revisions.map(revision =>
      directory.readRevision(id, revision).catch(() => null),
    ),
  );
  if (contents.some(hasNewerSchemaVersion)) {
    return null;
  }
  for (const [index, data] of contents.entries()) {
    const value = validateData(data);
    if (value) {
      directory.pinRevision(id, revisions[index]);
      return {value, isNewest: index === 0};
    }
  }
  return null;
}

export async function loadBook(
  directory: RevisionDirectory,
  onProgress: (fraction: number) => void,
): Promise<LoadResult> {
  const situations: RecordsById = {};
  const unreadableIds: string[] = [];
  let restoredCount = 0;

  async function loadSituation(id: string): Promise<void> {
    const loadedRecord = await loadDocument(directory, id, data => {
      const record = validateRecord(data);
      return record?.situation.id === id ? record : null;
    });
    if (loadedRecord) {
      situations[id] = loadedRecord.value;
      restoredCount += loadedRecord.isNewest ? 0 : 1;
    } else {
      unreadableIds.push(id);
    }
  }

  const loadedSettings = await loadDocument(
    directory,
    SETTINGS_ID,
    validateSettings,
  );
  const situationIds = directory.listIds().filter(id => UUID_PATTERN.test(id));
  await processInBatches(situationIds, loadSituation, onProgress);

  for (const record of Object.values(situations)) {
    situations[record.situation.id] = repairSourceLink(record, situations);
  }
  const settings = loadedSettings?.value ?? DEFAULT_SETTINGS;
  return {book: {situations, settings}, unreadableIds, restoredCount};
}
