import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {FileSystem} from '../types';

/** Deletes a file or a directory, and accepts one that does not exist. */
export async function deletePath(absolutePath: string): Promise<void> {
  // unlink rejects a missing path, and on Android resolves after a failed
  // delete, so only `exists` tells the result.
  await unlink(absolutePath).catch(() => undefined);
  if (await exists(absolutePath)) {
    throw new Error(`Failed to delete ${absolutePath}`);
  }
}

export function createDeviceFileSystem(): FileSystem {
  const privateDirectory =
    Platform.OS === 'ios'
      ? `${LibraryDirectoryPath}/Application Support`
      : DocumentDirectoryPath;
  const resolvePath = (path: string): string => `${privateDirectory}/${path}`;

  return {
    createDirectory: path =>
      mkdir(resolvePath(path), {NSURLIsExcludedFromBackupKey: true}),
    listFilenames: path => readdir(resolvePath(path)),
    readFile: path => readFile(resolvePath(path), 'utf8'),
    writeFile: (path, text) => writeFile(resolvePath(path), text, 'utf8'),
    moveFile: (sourcePath, destinationPath) =>
      moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    deleteFile: path => deletePath(resolvePath(path)),
  };
}
