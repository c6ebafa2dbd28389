import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import {createDeviceSharing} from 'services/device/sharing';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../support/nativeFileSystemMock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.useFakeTimers({now: 42});

test('shares text through the built-in Share', async () => {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'dismissedAction'});

  await createDeviceSharing().shareText('Brief');

  expect(shareSpy).toHaveBeenCalledWith({message: 'Brief'});
});

test('writes an image as base64 in the internal cache', async () => {
  const uri = await createDeviceSharing().writeImage('cG5n');

  expect(nativeFileSystem.writeFile).toHaveBeenCalledWith(
    '/caches/share/skipbook-42.png',
    'cG5n',
    'base64',
  );
  expect(uri).toBe('file:///caches/share/skipbook-42.png');
});

test('shares an image without failing on cancel', async () => {
  await createDeviceSharing().shareTextWithImage('Brief', 'file:///a.png');

  expect(FileShare.open).toHaveBeenCalledWith({
    message: 'Brief',
    url: 'file:///a.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('deletes earlier images at launch', () => {
  createDeviceSharing();

  expect(nativeFileSystem.unlink).toHaveBeenCalledWith('/caches/share');
});

test('keeps the image after the share resolves', async () => {
  const sharing = createDeviceSharing();
  const uri = await sharing.writeImage('cG5n');
  jest.clearAllMocks();

  await sharing.shareTextWithImage('Brief', uri);

  expect(nativeFileSystem.unlink).not.toHaveBeenCalled();
});

test('shares a JSON file under its own filename', async () => {
  await createDeviceSharing().shareJsonFile({filename: 'a.json', text: '{}'});

  expect(nativeFileSystem.writeFile).toHaveBeenCalledWith(
    '/caches/share/a.json',
    '{}',
    'utf8',
  );
  expect(FileShare.open).toHaveBeenCalledWith({
    url: 'file:///caches/share/a.json',
    type: 'application/json',
    failOnCancel: false,
  });
});
