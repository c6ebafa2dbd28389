import type {Services} from '../types';
import {deviceBackButton} from './backButton';
import {deviceDocuments} from './documents';
import {createDeviceFileSystem} from './fileSystem';
import {deviceHaptics} from './haptics';
import {deviceImageCapture} from './imageCapture';
import {deviceLocale} from './locale';
import {createDeviceSharing} from './sharing';

export function createDeviceServices(): Services {
  return {
    fileSystem: createDeviceFileSystem(),
    imageCapture: deviceImageCapture,
    sharing: createDeviceSharing(),
    backButton: deviceBackButton,
    haptics: deviceHaptics,
    documents: deviceDocuments,
    locale: deviceLocale,
  };
}
