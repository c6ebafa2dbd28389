import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import {pick, saveDocuments} from '@react-native-documents/picker';
import {deviceDocuments} from 'services/device/documents';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../support/nativeFileSystemMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const FILE = {filename: 'a.json', text: '{}'};

test('picks a file of any type without reading it', async () => {
  jest.mocked(pick).mockResolvedValue([{uri: 'content://a', size: 5}]);

  const file = await deviceDocuments.pickDocument();

  expect(pick).toHaveBeenCalledWith({mode: 'import', type: ['*/*']});
  expect(file?.byteCount).toBe(5);
  expect(nativeFileSystem.readFile).not.toHaveBeenCalled();
});

test('gets the size from the file system when the provider omits it', async () => {
  jest.mocked(pick).mockResolvedValue([{uri: 'content://a', size: null}]);

  expect((await deviceDocuments.pickDocument())?.byteCount).toBe(7);
});

test.each([
  ['file:///tmp/My%20book.json', 'file:///tmp/My book.json'],
  [
    'content://documents/primary%3Abook.json',
    'content://documents/primary%3Abook.json',
  ],
])('reads the picked URI %s as %s', async (uri, expectedPath) => {
  jest.mocked(pick).mockResolvedValue([{uri, size: 5}]);

  await (await deviceDocuments.pickDocument())?.readText();

  expect(nativeFileSystem.readFile).toHaveBeenCalledWith(expectedPath, 'utf8');
});

test('a cancelled pick resolves with null', async () => {
  jest.mocked(pick).mockRejectedValue(CANCELLATION);

  await expect(deviceDocuments.pickDocument()).resolves.toBeNull();
});

test('saves a copy with its filename and MIME type', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{uri: 'content://a', name: 'a.json', error: null}]);

  await expect(deviceDocuments.saveJsonFile(FILE)).resolves.toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: ['file:///caches/share/a.json'],
    fileName: 'a.json',
    mimeType: 'application/json',
    copy: true,
  });
});

test('a cancelled save resolves with false', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

  await expect(deviceDocuments.saveJsonFile(FILE)).resolves.toBe(false);
});

test('a save that resolves with an error rejects', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{uri: 'content://a', name: null, error: 'ENOSPC'}]);

  await expect(deviceDocuments.saveJsonFile(FILE)).rejects.toThrow(
    'Failed to save a.json: ENOSPC',
  );
});
