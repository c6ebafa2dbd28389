import fc from 'fast-check';
import {exportBook, exportSituation} from 'data/backup/export';
import {importBackup} from 'data/backup/import';
import {situationsReducer} from 'data/redux/situations';
import {generateBook} from '../../../dev/samples/generateBook';
import {createFakeDocument} from '../../fakes/services';
import {
  boardOrCallEdit,
  detailsEdit,
  duplication,
} from '../../support/editArbitraries';
import {buildRecord} from '../../support/records';
import {loadStore, reloadState} from '../../support/store';

jest.useFakeTimers({now: new Date('2027-01-08T12:00:00')});

test('export, then import into an empty app, stores the same book', async () => {
  const record = buildRecord({title: 'Hurry hard 🥌'});

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(boardOrCallEdit, detailsEdit, duplication), {
        maxLength: 40,
        size: 'max',
      }),
      async edits => {
        const book = edits.reduce(
          (records, createAction) =>
            situationsReducer(
              records,
              createAction(Object.values(records).at(-1)!),
            ),
          {[record.situation.id]: record},
        );
        const {store, fileSystem} = await loadStore();

        const [file] = await exportBook(
          Object.values(book).reverse(),
          jest.fn(),
        );
        await store.dispatch(
          importBackup(
            createFakeDocument(Buffer.from(file.text).toString()),
            jest.fn(),
          ),
        );

        expect((await reloadState(fileSystem)).situations).toEqual(book);
      },
    ),
    {numRuns: 40},
  );
});

test('splits a book over 25 MB of UTF-8 into files that import accepts', async () => {
  const [record] = generateBook(1);
  record.situation.iceNote = '氷'.repeat(1000);

  const pendingFiles = exportBook(Array(1700).fill(record), jest.fn());
  await jest.runAllTimersAsync();

  const files = await pendingFiles;
  expect(files.map(file => file.filename)).toEqual([
    'skipbook-2027-01-08-part-1.json',
    'skipbook-2027-01-08-part-2.json',
  ]);
  expect(Buffer.byteLength(files[0].text)).toBeLessThanOrEqual(25_000_000);
  expect(files.flatMap(file => JSON.parse(file.text).records)).toHaveLength(
    1700,
  );
});

test.each([
  ['Dernière pierre: A/B?', 'skipbook-derniere-pierre-a-b.json'],
  ['../..', 'skipbook-situation.json'],
])('exports the title "%s" as %s', (title, expectedFilename) => {
  expect(exportSituation(buildRecord({title})).filename).toBe(expectedFilename);
});
