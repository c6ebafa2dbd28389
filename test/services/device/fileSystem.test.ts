import * as nativeFileSystem from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {createDeviceFileSystem} from 'services/device/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../support/nativeFileSystemMock'),
);

const IOS_DIRECTORY = '/Library/Application Support';
const fileSystem = createDeviceFileSystem();

test.each([
  ['ios', `${IOS_DIRECTORY}/book`],
  ['android', '/files/book'],
] as const)(
  'on %s, creates the private directory %s without backup',
  async (platform, expectedPath) => {
    const platformProperty = jest.replaceProperty(Platform, 'OS', platform);

    await createDeviceFileSystem().createDirectory('book');
    platformProperty.restore();

    expect(nativeFileSystem.mkdir).toHaveBeenCalledWith(expectedPath, {
      NSURLIsExcludedFromBackupKey: true,
    });
  },
);

test('lists a directory by its absolute path', async () => {
  await fileSystem.listFilenames('book');

  expect(nativeFileSystem.readdir).toHaveBeenCalledWith(
    `${IOS_DIRECTORY}/book`,
  );
});

test('reads UTF-8', async () => {
  await fileSystem.readFile('a');

  expect(nativeFileSystem.readFile).toHaveBeenCalledWith(
    `${IOS_DIRECTORY}/a`,
    'utf8',
  );
});

test('writes UTF-8', async () => {
  await fileSystem.writeFile('a', 'é');

  expect(nativeFileSystem.writeFile).toHaveBeenCalledWith(
    `${IOS_DIRECTORY}/a`,
    'é',
    'utf8',
  );
});

test('moves between absolute paths', async () => {
  await fileSystem.moveFile('a', 'b');

  expect(nativeFileSystem.moveFile).toHaveBeenCalledWith(
    `${IOS_DIRECTORY}/a`,
    `${IOS_DIRECTORY}/b`,
  );
});

test('deleteFile resolves for a missing file', async () => {
  jest
    .mocked(nativeFileSystem.unlink)
    .mockRejectedValueOnce(new Error('ENOENT'));

  await expect(fileSystem.deleteFile('a')).resolves.toBeUndefined();
});

test('deleteFile rejects when unlink resolves but the file remains', async () => {
  jest.mocked(nativeFileSystem.exists).mockResolvedValueOnce(true);

  await expect(fileSystem.deleteFile('a')).rejects.toThrow(
    `Failed to delete ${IOS_DIRECTORY}/a`,
  );
});
