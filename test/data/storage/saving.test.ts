import {selectSaveStatus} from 'data/redux/selectors';
import {situationActions} from 'data/redux/situations';
import {flushWrites, type AppStore} from 'data/redux/store';
import {
  buildRecord,
  createBookFiles,
  getRevisionPath,
} from '../../support/records';
import {loadStore, reloadState} from '../../support/store';

jest.useFakeTimers();

const record = buildRecord();
const situationId = record.situation.id;
const files = createBookFiles([record]);

function renameSituation(store: AppStore, title: string, id = situationId) {
  store.dispatch(situationActions.updateDetails(id, {title}));
}

async function saveTitles(store: AppStore, titles: string[], id = situationId) {
  for (const title of titles) {
    renameSituation(store, title, id);
    await store.dispatch(flushWrites());
  }
}

test.each([
  [490, 'saving'],
  [510, 'saved'],
])(
  '%s ms after the last of two edits the status is %s',
  async (elapsedMs, expectedStatus) => {
    const {store} = await loadStore(files);
    renameSituation(store, 'First');
    await jest.advanceTimersByTimeAsync(400);

    renameSituation(store, 'Second');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(selectSaveStatus(store.getState())).toBe(expectedStatus);
  },
);

test.each([1, 300])(
  'one edit touches one situation in a book with %s others',
  async otherCount => {
    const otherRecords = Array.from({length: otherCount}, () => buildRecord());
    const {store, fileSystem} = await loadStore(
      createBookFiles([record, ...otherRecords]),
    );
    fileSystem.operations.length = 0;

    await saveTitles(store, ['Edited']);

    expect(fileSystem.operations).toEqual([
      {name: 'writeFile', path: `book/${situationId}.tmp`},
      {name: 'moveFile', path: getRevisionPath(record, 2)},
    ]);
  },
);

test('retains the revision loaded at launch as the fallback', async () => {
  const {store, fileSystem} = await loadStore(files);

  await saveTitles(store, ['Second', 'Third', 'Fourth']);

  expect([...fileSystem.files.keys()]).toEqual([
    getRevisionPath(record, 1),
    getRevisionPath(record, 4),
  ]);
});

test('retains the previous revision of a new situation as the fallback', async () => {
  const {store, fileSystem} = await loadStore();
  const {payload: newRecord} = store.dispatch(
    situationActions.duplicateSituation(record),
  );

  await saveTitles(store, ['First', 'Second', 'Third'], newRecord.situation.id);

  expect([...fileSystem.files.keys()]).toEqual([
    getRevisionPath(newRecord, 2),
    getRevisionPath(newRecord, 3),
  ]);
});

test('a failed prune does not fail the save', async () => {
  const {store, fileSystem} = await loadStore(files);
  fileSystem.failingOperations.add('deleteFile');

  await saveTitles(store, ['Second', 'Third']);

  expect(selectSaveStatus(store.getState())).toBe('saved');
});

test('deleting a situation removes every file of its id', async () => {
  const {store, fileSystem} = await loadStore({
    ...files,
    [getRevisionPath(record, 2)]: '',
    [`book/${situationId}.tmp`]: '',
  });

  store.dispatch(situationActions.deleteSituation(situationId));
  await jest.runAllTimersAsync();

  expect([...fileSystem.files.keys()]).toEqual([]);
});

test.each([
  [600, 1, 'retrying'],
  [1100, 2, 'retrying'],
  [2100, 3, 'retrying'],
  [3900, 3, 'retrying'],
  [4100, 4, 'failed'],
  [60_000, 4, 'failed'],
])(
  'after %s ms of write errors there were %s attempts and the status is %s',
  async (elapsedMs, attemptCount, expectedStatus) => {
    const {store, fileSystem} = await loadStore(files);
    fileSystem.failingOperations.add('writeFile');

    renameSituation(store, 'Edited');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(fileSystem.listWrittenPaths()).toHaveLength(attemptCount);
    expect(selectSaveStatus(store.getState())).toBe(expectedStatus);
  },
);

test.each(['writeFile', 'moveFile'] as const)(
  'a retry saves the edit after one failed %s',
  async operationName => {
    const {store, fileSystem} = await loadStore(files);
    fileSystem.failingOperations.add(operationName);
    await saveTitles(store, ['Edited']);

    fileSystem.failingOperations.clear();
    await jest.runAllTimersAsync();

    expect(
      (await reloadState(fileSystem)).situations[situationId].situation.title,
    ).toBe('Edited');
  },
);

describe('with an edit during a write', () => {
  async function editDuringWrite() {
    const {store, fileSystem} = await loadStore(files);
    fileSystem.delayMs = 1000;
    renameSituation(store, 'First');
    await jest.advanceTimersByTimeAsync(600);
    renameSituation(store, 'Second');
    return {store, fileSystem};
  }

  test('the status stays saving when the first write completes', async () => {
    const {store} = await editDuringWrite();

    await jest.advanceTimersByTimeAsync(2500);

    expect(selectSaveStatus(store.getState())).toBe('saving');
  });

  test('the later edit is the one stored', async () => {
    const {fileSystem} = await editDuringWrite();

    await jest.runAllTimersAsync();

    expect(
      (await reloadState(fileSystem)).situations[situationId].situation.title,
    ).toBe('Second');
  });
});
