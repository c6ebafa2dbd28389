import {importBackup} from 'data/backup/import';
import type {SituationRecord} from 'domain/types';
import {createFakeDocument} from '../../fakes/services';
import {
  buildRecord,
  createBookFiles,
  getRevisionPath,
} from '../../support/records';
import {loadStore} from '../../support/store';

jest.useFakeTimers();

const record = buildRecord({
  title: 'Steal',
  stones: [['red', 0, 0]],
  calls: [{}],
});
const changedRecord = {...record, stones: [{...record.stones[0], y: 1}]};

function createEnvelope(records: unknown[]) {
  return {format: 'skipbook', formatVersion: 1, records};
}

function reverseKeys(_key: string, value: unknown) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

async function createFixture(files: Record<string, string> = {}) {
  const {store, fileSystem} = await loadStore(files);
  const importText = (text: string) =>
    store.dispatch(importBackup(createFakeDocument(text), jest.fn()));
  return {
    store,
    fileSystem,
    importText,
    importRecords: (records: unknown[]) =>
      importText(JSON.stringify(createEnvelope(records))),
    listRecords: (): SituationRecord[] =>
      Object.values(store.getState().situations),
  };
}

test('skips a record that differs only in links and timestamps', async () => {
  const {importRecords} = await createFixture(createBookFiles([record]));
  const situation = {
    ...record.situation,
    updatedAt: '2026-06-01T00:00:00.000Z',
    duplicatedFromId: record.calls[0].id,
  };

  expect(await importRecords([{...record, situation}])).toEqual({
    addedCount: 0,
    skippedCount: 1,
    unreadableCount: 0,
  });
});

test('keeps a changed record with a known id as a linked copy', async () => {
  const {importRecords, listRecords} = await createFixture(
    createBookFiles([record]),
  );

  await importRecords([changedRecord]);

  expect(listRecords()).toMatchObject([
    record,
    {
      situation: {title: 'Steal (alt)', duplicatedFromId: record.situation.id},
      stones: [{y: 1}],
    },
  ]);
});

test('keeps both of two different records with one id in a file', async () => {
  const {importRecords, listRecords} = await createFixture();

  await importRecords([record, changedRecord]);

  expect(listRecords().map(({stones}) => stones[0].y)).toEqual([0, 1]);
});

test('imports an id with unreadable files as a copy, leaving those files', async () => {
  const {importRecords, listRecords, fileSystem} = await createFixture({
    [getRevisionPath(record, 1)]: '{',
  });

  await importRecords([record]);

  expect([...fileSystem.files.keys()]).toEqual([
    getRevisionPath(record, 1),
    getRevisionPath(listRecords()[0], 1),
  ]);
  expect(fileSystem.files.get(getRevisionPath(record, 1))).toBe('{');
});

test.each<[string, (envelope: object) => string]>([
  ['the same bytes', envelope => JSON.stringify(envelope)],
  ['a byte order mark', envelope => `\uFEFF${JSON.stringify(envelope)}`],
  [
    'CRLF and tabs',
    envelope => JSON.stringify(envelope, null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['reversed keys', envelope => JSON.stringify(envelope, reverseKeys)],
])(
  'a second import with %s adds nothing',
  async (_description, serializeEnvelope) => {
    const records = [changedRecord, buildRecord()];
    const {importRecords, importText} = await createFixture(
      createBookFiles([record]),
    );
    await importRecords(records);

    expect(
      await importText(serializeEnvelope(createEnvelope(records))),
    ).toEqual({addedCount: 0, skippedCount: 2, unreadableCount: 0});
  },
);

test.each([
  ['null', null],
  ['an id that is a path', buildRecord({id: '../../settings'})],
  ['a newer schemaVersion', buildRecord({schemaVersion: 2})],
])(
  'a record of %s does not stop the others',
  async (_description, invalidRecord) => {
    const {importRecords, fileSystem} = await createFixture();

    const result = await importRecords([invalidRecord, record]);

    expect(result).toEqual({
      addedCount: 1,
      skippedCount: 0,
      unreadableCount: 1,
    });
    expect([...fileSystem.files.keys()]).toEqual([getRevisionPath(record, 1)]);
  },
);

test.each([
  ['empty', ' \r\n'],
  ['damaged', JSON.stringify(createEnvelope([record])).slice(0, -9)],
  ['unrelated', '%PDF-1.7'],
  ['unrelated', '{"records": []}'],
  ['unrelated', 'null'],
  [
    'newerVersion',
    JSON.stringify({...createEnvelope([record]), formatVersion: 2}),
  ],
])(
  'reports the error %s and changes nothing (case %#)',
  async (expectedError, text) => {
    const {importText, listRecords} = await createFixture();

    expect(await importText(text)).toEqual({error: expectedError});
    expect(listRecords()).toEqual([]);
  },
);

test('refuses a file over 25 MB without reading it', async () => {
  const {store} = await createFixture();
  const readText = jest.fn();

  const result = await store.dispatch(
    importBackup({byteCount: 25_000_001, readText}, jest.fn()),
  );

  expect(result).toEqual({error: 'tooLarge'});
  expect(readText).not.toHaveBeenCalled();
});
