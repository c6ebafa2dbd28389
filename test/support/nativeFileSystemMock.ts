/** The module shape of @dr.pogodin/react-native-fs, for the adapter tests. */
export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/files';
export const LibraryDirectoryPath = '/Library';
export const exists = jest.fn(async () => false);
export const mkdir = jest.fn(async () => {});
export const moveFile = jest.fn(async () => {});
export const readdir = jest.fn(async () => []);
export const readFile = jest.fn(async () => '');
export const unlink = jest.fn(async () => {});
export const writeFile = jest.fn(async () => {});
export const stat = jest.fn(async () => ({size: 7}));
