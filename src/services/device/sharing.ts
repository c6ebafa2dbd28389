import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Sharing} from '../types';
import {deletePath} from './fileSystem';

// On Android, react-native-share serves files from the internal cache only.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

// A share can resolve before the target app has read the file, so the file is
// deleted at the next share or launch. A leftover file must not block a share.
function clearShareDirectory(): Promise<void> {
  return deletePath(SHARE_DIRECTORY).catch(() => undefined);
}

export function createDeviceSharing(): Sharing {
  void clearShareDirectory();

  return {
    async shareText(message) {
      await Share.share({message});
    },
    async writeImage(base64Png) {
      await clearShareDirectory();
      await mkdir(SHARE_DIRECTORY);
      // Target apps cache previews by URI, so each image has a new filename.
      const path = `${SHARE_DIRECTORY}/skipbook-${Date.now()}.png`;
      await writeFile(path, base64Png, 'base64');
      return `file://${path}`;
    },
    // React Native's own Share drops `url` on Android.
    async shareTextWithImage(message, url) {
      await FileShare.open({
        message,
        url,
        type: 'image/png',
        failOnCancel: false,
      });
    },
  };
}
