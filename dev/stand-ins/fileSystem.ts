import {createStore, del, get, keys, set, setMany} from 'idb-keyval';
import type {FileSystem} from 'services/types';
import {injectFaults} from '../urlParameters';

export interface BrowserFileSystem extends FileSystem {
  /** Stores the `[path, text]` entries unless a file already exists. */
  seedFiles(createEntries: () => [string, string][]): Promise<void>;
}

/** Stores files in IndexedDB by path, so that the book survives a reload. */
export function createBrowserFileSystem(
  databaseName: string,
): BrowserFileSystem {
  const store = createStore(databaseName, 'files');

  async function getText(path: string): Promise<string> {
    const text = await get<string>(path, store);
    if (text === undefined) {
      throw new Error(`File ${path} does not exist`);
    }
    return text;
  }

  return {
    createDirectory: () => Promise.resolve(),
    async listFilenames(directoryPath) {
      await injectFaults('list');
      const prefix = `${directoryPath}/`;
      const paths = await keys<string>(store);
      return paths
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length));
    },
    async readFile(path) {
      await injectFaults('read');
      return getText(path);
    },
    async writeFile(path, text) {
      await injectFaults('write');
      await set(path, text, store);
    },
    async moveFile(sourcePath, destinationPath) {
      await set(destinationPath, await getText(sourcePath), store);
      await del(sourcePath, store);
    },
    deleteFile: path => del(path, store),
    async seedFiles(createEntries) {
      if ((await keys(store)).length === 0) {
        await setMany(createEntries(), store);
      }
    },
  };
}
