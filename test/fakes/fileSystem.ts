import type {FileSystem} from 'services/types';

type OperationName = keyof FileSystem;

/** Has Android's truncating writeFile and iOS's moveFile, which never overwrites. */
export function createFakeFileSystem(
  initialFiles: Record<string, string> = {},
) {
  const files = new Map(Object.entries(initialFiles));

  function getText(path: string) {
    const text = files.get(path);
    if (text === undefined) {
      throw new Error(`File ${path} does not exist`);
    }
    return text;
  }

  async function beginOperation(
    name: OperationName,
    path: string,
    applyPartialEffect?: () => void,
  ) {
    fake.operations.push({name, path});
    if (fake.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, fake.delayMs));
    }
    fake.onCrashPoint();
    if (applyPartialEffect) {
      applyPartialEffect();
      fake.onCrashPoint();
    }
    if (fake.failingOperations.has(name)) {
      throw new Error(`${name} failed for ${path}`);
    }
  }

  const fake = {
    files,
    operations: [] as {name: OperationName; path: string}[],
    failingOperations: new Set<OperationName>(),
    delayMs: 0,
    /** Called before each operation, and in the middle of each write. */
    onCrashPoint: () => {},

    listWrittenPaths: () =>
      fake.operations
        .filter(({name}) => name === 'writeFile')
        .map(({path}) => path),

    createDirectory: (path: string) => beginOperation('createDirectory', path),
    async listFilenames(directoryPath: string) {
      await beginOperation('listFilenames', directoryPath);
      return [...files.keys()].map(path =>
        path.slice(directoryPath.length + 1),
      );
    },
    async readFile(path: string) {
      await beginOperation('readFile', path);
      return getText(path);
    },
    async writeFile(path: string, text: string) {
      await beginOperation('writeFile', path, () =>
        files.set(path, text.slice(0, text.length / 2)),
      );
      files.set(path, text);
    },
    async moveFile(sourcePath: string, destinationPath: string) {
      await beginOperation('moveFile', destinationPath);
      if (files.has(destinationPath)) {
        throw new Error(`File ${destinationPath} already exists`);
      }
      files.set(destinationPath, getText(sourcePath));
      files.delete(sourcePath);
    },
    async deleteFile(path: string) {
      await beginOperation('deleteFile', path);
      files.delete(path);
    },
  };
  return fake;
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
