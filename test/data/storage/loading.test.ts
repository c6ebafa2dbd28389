import {selectLoadStatus} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {createAppStore} from 'data/redux/store';
import {createFakeFileSystem} from '../../fakes/fileSystem';
import {
  buildRecord,
  createBookFiles,
  getRevisionPath,
} from '../../support/records';
import {loadStore} from '../../support/store';

jest.useFakeTimers();

const record = buildRecord();
const otherRecord = buildRecord();
const situationId = record.situation.id;
const newerRecordText = JSON.stringify(
  buildRecord({id: situationId, schemaVersion: 2}),
);

describe.each([
  ['truncated JSON', {[getRevisionPath(record, 1)]: '{"situation":'}],
  [
    'an invalid record',
    createBookFiles([buildRecord({id: situationId, endNumber: 99})]),
  ],
  [
    'a record of another id',
    {[getRevisionPath(record, 1)]: JSON.stringify(otherRecord)},
  ],
  [
    'a newer schemaVersion above a valid revision',
    {
      ...createBookFiles([record]),
      [getRevisionPath(record, 2)]: newerRecordText,
    },
  ],
  [
    'a newer schemaVersion below a valid revision',
    {
      [getRevisionPath(record, 1)]: newerRecordText,
      [getRevisionPath(record, 2)]: JSON.stringify(record),
    },
  ],
])('with %s', (_description, unreadableFiles) => {
  const files = {...unreadableFiles, ...createBookFiles([otherRecord])};

  test('skips only that situation', async () => {
    const {store} = await loadStore(files);

    expect(Object.values(store.getState().situations)).toEqual([otherRecord]);
    expect(store.getState().storageStatus.unreadableIds).toEqual([situationId]);
  });

  test('never changes its files', async () => {
    const {store, fileSystem} = await loadStore(files);

    store.dispatch(situationActions.deleteSituation(otherRecord.situation.id));
    await jest.runAllTimersAsync();

    expect(Object.fromEntries(fileSystem.files)).toEqual(unreadableFiles);
  });
});

test('orders revisions numerically', async () => {
  const {store} = await loadStore({
    [getRevisionPath(record, 9)]: JSON.stringify(record),
    [getRevisionPath(record, 10)]: JSON.stringify(
      buildRecord({id: situationId, title: 'Tenth'}),
    ),
  });

  expect(store.getState().situations[situationId].situation.title).toBe(
    'Tenth',
  );
});

test('restores the previous revision when the newest is invalid', async () => {
  const {store} = await loadStore({
    ...createBookFiles([record]),
    [getRevisionPath(record, 2)]: '',
  });

  expect(store.getState().situations[situationId]).toEqual(record);
  expect(store.getState().storageStatus.restoredCount).toBe(1);
});

test('does not count uncommitted or unrelated files as unreadable', async () => {
  const {store} = await loadStore({
    [`book/${situationId}.tmp`]: '{',
    'book/.DS_Store': '',
  });

  expect(store.getState().storageStatus.unreadableIds).toEqual([]);
});

test('sets a dangling duplicatedFromId to null', async () => {
  const duplicate = buildRecord({duplicatedFromId: situationId});

  const {store} = await loadStore(createBookFiles([duplicate]));

  expect(
    store.getState().situations[duplicate.situation.id].situation
      .duplicatedFromId,
  ).toBeNull();
});

test('writes nothing when nothing is edited', async () => {
  const {fileSystem} = await loadStore(createBookFiles([record]));

  await jest.runAllTimersAsync();

  expect(fileSystem.listWrittenPaths()).toEqual([]);
});

test('waits for a load that takes longer than 5 s', async () => {
  const fileSystem = createFakeFileSystem(createBookFiles([record]));
  fileSystem.delayMs = 4000;
  const store = createAppStore(fileSystem);

  await jest.advanceTimersByTimeAsync(11_000);
  const intermediateStatus = selectLoadStatus(store.getState());
  await jest.runAllTimersAsync();

  expect(intermediateStatus).toBe('loading');
  expect(store.getState().situations).toEqual({[situationId]: record});
});

test('writes nothing after a failed directory listing', async () => {
  const files = createBookFiles([record]);
  const fileSystem = createFakeFileSystem(files);
  fileSystem.failingOperations.add('listFilenames');
  const store = createAppStore(fileSystem);
  await jest.runAllTimersAsync();

  store.dispatch(situationActions.duplicateSituation(record));
  await jest.runAllTimersAsync();

  expect(Object.fromEntries(fileSystem.files)).toEqual(files);
});

test('loads the book with default settings when the settings file is corrupt', async () => {
  const {store} = await loadStore({
    ...createBookFiles([record]),
    'book/settings.1.json': '{"notice',
  });

  expect(store.getState()).toMatchObject({
    situations: {[situationId]: record},
    settings: {noticeAcknowledged: false},
  });
});
