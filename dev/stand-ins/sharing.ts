import type {Sharing} from 'services/types';
import {injectFaults} from '../urlParameters';
import {downloadFile} from './documents';

/** Shows what the system share sheet would receive. */
async function showShareSheet(text: string, imageUri?: string): Promise<void> {
  await injectFaults('share');
  const dialog = document.createElement('dialog');
  dialog.className = 'share-sheet';
  dialog.ariaLabel = 'Share sheet';
  dialog.innerHTML =
    '<form method="dialog">Share sheet (preview)<button>Done</button></form>';
  dialog.append(
    Object.assign(document.createElement('pre'), {textContent: text}),
  );
  if (imageUri) {
    dialog.append(
      Object.assign(new Image(), {src: imageUri, alt: 'Shared image'}),
    );
  }
  dialog.onclose = () => dialog.remove();
  document.body.append(dialog);
  dialog.showModal();
}

export const browserSharing: Sharing = {
  shareText: showShareSheet,
  writeImage: base64Png =>
    Promise.resolve(`data:image/png;base64,${base64Png}`),
  shareTextWithImage: showShareSheet,
  shareJsonFile: downloadFile,
};
