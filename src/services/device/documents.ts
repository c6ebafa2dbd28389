import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {Documents} from '../types';
import {writeTemporaryFile} from './temporaryFiles';

/** The picker reports a cancel as a rejection. */
function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const deviceDocuments: Documents = {
  async pickDocument() {
    // Mail programs change extensions and MIME types, so no type is excluded.
    const [file] = await pick({mode: 'import', type: [types.allFiles]}).catch(
      ignoreCancellation,
    );
    if (!file) {
      return null;
    }
    // react-native-fs reads Android's content URIs, but does not decode iOS's file URIs.
    const path = file.uri.startsWith('file://')
      ? decodeURIComponent(file.uri)
      : file.uri;
    return {
      byteCount: file.size ?? (await stat(path)).size,
      readText: () => readFile(path, 'utf8'),
    };
  },

  async saveJsonFile({filename, text}) {
    const uri = await writeTemporaryFile(filename, text, 'utf8');
    const [result] = await saveDocuments({
      sourceUris: [uri],
      fileName: filename,
      mimeType: 'application/json',
      copy: true,
    }).catch(ignoreCancellation);
    if (result?.error) {
      throw new Error(`Failed to save ${filename}: ${result.error}`);
    }
    return result !== undefined;
  },
};
