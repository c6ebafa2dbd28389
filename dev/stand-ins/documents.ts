import type {Documents, TextFile} from 'services/types';
import {injectFaults} from '../urlParameters';

export async function downloadFile({filename, text}: TextFile): Promise<void> {
  await injectFaults('export');
  const href = URL.createObjectURL(
    new Blob([text], {type: 'application/json'}),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: filename,
  }).click();
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserDocuments: Documents = {
  async pickDocument() {
    const file = await chooseFile();
    return file
      ? {
          byteCount: file.size,
          readText: () => injectFaults('import').then(() => file.text()),
        }
      : null;
  },
  saveJsonFile: file => downloadFile(file).then(() => true),
};
