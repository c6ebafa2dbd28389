import {screen} from '@testing-library/react-native';
import type {SituationRecord} from 'domain/types';
import {createFakeFileSystem} from '../fakes/fileSystem';
import {createFakeDocument} from '../fakes/services';
import {
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  renderEditor,
  selectMenuItem,
} from '../support/app';
import {buildRecord} from '../support/records';

const record = buildRecord({stones: [['yellow', 0, 0]]});

async function renderSettings(records: SituationRecord[] = [record]) {
  const services = await renderApp(records);
  await pressButton('Settings');
  return services;
}

test('the app follows the language of the phone by default', async () => {
  await launchApp(createFakeFileSystem(), ['fr']);

  expect(screen.getByText('Aucune situation')).toBeOnTheScreen();
});

test('a new language reaches the rows of the book', async () => {
  await renderSettings();

  await pressControl('radio', 'Français');
  await pressButton('Retour');

  expect(screen.getByText('Jaune 1')).toBeOnTheScreen();
});

test('export is disabled for an empty book', async () => {
  await renderSettings([]);

  expect(screen.getByRole('button', {name: 'Export book'})).toBeDisabled();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'when the save dialog resolves with %s, %s confirmations are shown',
  async (isSaved, expectedCount) => {
    const {documents} = await renderSettings();
    documents.saveJsonFile.mockResolvedValue(isSaved);

    await pressButton('Export book');

    expect(screen.queryAllByText('1 situation exported')).toHaveLength(
      expectedCount,
    );
  },
);

test('a failed export is reported', async () => {
  const {documents} = await renderSettings();
  documents.saveJsonFile.mockRejectedValue(new Error('save failed'));

  await pressButton('Export book');

  expect(screen.getByText('The export did not finish')).toBeOnTheScreen();
});

test.each([
  [
    JSON.stringify({
      format: 'skipbook',
      formatVersion: 1,
      records: [record, buildRecord(), buildRecord(), {}],
    }),
    '2 added, 1 already here, 1 could not be read',
  ],
  ['', 'This file is empty.'],
])('an import ends with a report (case %#)', async (text, expectedMessage) => {
  const {documents} = await renderSettings();
  documents.pickDocument.mockResolvedValue(createFakeDocument(text));

  await pressButton('Import');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the editor’s menu exports one situation through the share sheet', async () => {
  const {sharing} = await renderEditor({title: 'Last rock'});

  await selectMenuItem('Export as a file');

  expect(sharing.shareJsonFile).toHaveBeenCalledWith({
    filename: 'skipbook-last-rock.json',
    text: expect.stringContaining('"title":"Last rock"'),
  });
});
