import type {Storage} from 'redux-persist';
import type {FileSystem} from 'services/types';
import {loadBook, SETTINGS_ID, type Book, type LoadResult} from './loadBook';
import {
  openRevisionDirectory,
  type RevisionDirectory,
} from './revisionDirectory';
import {createWriteQueue, type WriteFailure} from './writeQueue';

interface StorageListeners {
  onLoadProgress: (fraction: number) => void;
  onLoadSuccess: (result: LoadResult) => void;
  onLoadFailure: () => void;
  onWriteSuccess: (book: Book) => void;
  onWriteFailure: (failure: WriteFailure) => void;
}

interface StorageEngine extends Storage {
  flushWrites: () => Promise<void>;
}

/** A redux-persist engine for `serialize: false`: its one item is a `Book`. */
export function createStorageEngine(
  fileSystem: FileSystem,
  listeners: StorageListeners,
): StorageEngine {
  // Null until a load succeeds. After a failed load redux-persist stores the
  // initial state, which must not reach the disk.
  let directory: RevisionDirectory | null = null;
  let pendingBook: Book | null = null;
  let writtenDocuments: Record<string, object> = {};

  function getDocuments(book: Book): Record<string, object> {
    return {...book.situations, [SETTINGS_ID]: book.settings};
  }

  async function writeChanges(): Promise<void> {
    const book = pendingBook;
    if (!directory || !book) {
      return;
    }
    const documents = getDocuments(book);
    const deletedIds = Object.keys(writtenDocuments).filter(
      id => !documents[id],
    );
    const changedIds = Object.keys(documents).filter(
      id => documents[id] !== writtenDocuments[id],
    );

    // Deletions come first to free space, and one failure does not stop the rest.
    const failedIds: string[] = [];
    for (const id of [...deletedIds, ...changedIds]) {
      try {
        if (documents[id]) {
          await directory.writeRevision(id, documents[id]);
          writtenDocuments[id] = documents[id];
        } else {
          await directory.deleteRevisions(id);
          delete writtenDocuments[id];
        }
      } catch {
        // Equals no document, so the id is rewritten or its partial files deleted.
        writtenDocuments[id] = {};
        failedIds.push(id);
      }
    }
    if (failedIds.length > 0) {
      throw new Error(`Failed to store documents: ${failedIds.join(', ')}`);
    }
    listeners.onWriteSuccess(book);
  }

  const queue = createWriteQueue(writeChanges, listeners.onWriteFailure);

  return {
    async getItem(): Promise<Book | undefined> {
      try {
        const openedDirectory = await openRevisionDirectory(fileSystem);
        const result = await loadBook(
          openedDirectory,
          listeners.onLoadProgress,
        );
        directory = openedDirectory;
        writtenDocuments = getDocuments(result.book);
        listeners.onLoadSuccess(result);
        return result.book;
      } catch {
        listeners.onLoadFailure();
        return undefined;
      }
    },
    // redux-persist mutates and reuses its argument, so the references are copied.
    setItem(_key: string, {situations, settings}: Book): Promise<void> {
      pendingBook = {situations, settings};
      queue.scheduleWrite();
      return Promise.resolve();
    },
    removeItem: (key: string) =>
      Promise.reject(
        new Error(
          `Cannot purge key ${key}; delete situations through the store`,
        ),
      ),
    flushWrites: queue.flushWrites,
  };
}
