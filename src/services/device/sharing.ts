import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Sharing} from '../types';
import {clearTemporaryFiles, writeTemporaryFile} from './temporaryFiles';

export function createDeviceSharing(): Sharing {
  void clearTemporaryFiles();

  return {
    async shareText(message) {
      await Share.share({message});
    },
    // Target apps cache previews by URI, so each image has a new filename.
    writeImage: base64Png =>
      writeTemporaryFile(`skipbook-${Date.now()}.png`, base64Png, 'base64'),
    // React Native's own Share drops `url` on Android.
    async shareTextWithImage(message, url) {
      await FileShare.open({
        message,
        url,
        type: 'image/png',
        failOnCancel: false,
      });
    },
    async shareJsonFile({filename, text}) {
      const url = await writeTemporaryFile(filename, text, 'utf8');
      await FileShare.open({
        url,
        type: 'application/json',
        failOnCancel: false,
      });
    },
  };
}
