import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {deletePath} from './fileSystem';

// On Android, react-native-share serves files from the internal cache only.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/share`;

// A share can resolve before the target app has read the file, so the file is
// deleted at the next share or launch. A leftover file must not block a share.
export function clearTemporaryFiles(): Promise<void> {
  return deletePath(TEMPORARY_DIRECTORY).catch(() => undefined);
}

/** Resolves with the file's URI. `filename` must need no percent-encoding. */
export async function writeTemporaryFile(
  filename: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  await clearTemporaryFiles();
  await mkdir(TEMPORARY_DIRECTORY);
  const path = `${TEMPORARY_DIRECTORY}/${filename}`;
  await writeFile(path, content, encoding);
  return `file://${path}`;
}
