import {act, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {situationActions} from 'data/redux/situations';
import {createFakeFileSystem} from '../fakes/fileSystem';
import {
  advanceTime,
  launchApp,
  pressButton,
  renderEditor,
} from '../support/app';
import {buildRecord, createBookFiles} from '../support/records';

const SAVE_WARNING = /^Changes are not saved/;

async function editWithFullDisk(elapsedMs: number) {
  const {fileSystem} = await renderEditor();
  fileSystem.failingOperations.add('writeFile');
  await pressButton('+ Red');
  await advanceTime(elapsedMs);
  return fileSystem;
}

test.each([
  [100, 'Saving…'],
  [600, 'Saved'],
])(
  '%s ms after an edit the indicator reads "%s"',
  async (elapsedMs, expectedText) => {
    await renderEditor();

    await pressButton('+ Red');
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a write error shows the retry toast', async () => {
  await editWithFullDisk(600);

  expect(screen.getByText('Could not save — retrying')).toBeOnTheScreen();
});

test('the save warning stays visible on another screen', async () => {
  await editWithFullDisk(20_000);

  await pressButton('Back');

  expect(screen.getByText(SAVE_WARNING)).toBeOnTheScreen();
});

test('a successful Retry removes the save warning', async () => {
  const fileSystem = await editWithFullDisk(5000);
  fileSystem.failingOperations.clear();

  await pressButton('Retry');

  expect(screen.queryByText(SAVE_WARNING)).toBeNull();
});

test('Retry loads the book after a failed directory listing', async () => {
  const fileSystem = createFakeFileSystem(
    createBookFiles([buildRecord({title: 'Steal'})]),
  );
  fileSystem.failingOperations.add('listFilenames');
  await launchApp(fileSystem);
  fileSystem.failingOperations.clear();

  await pressButton('Retry');

  expect(screen.getByText('Steal')).toBeOnTheScreen();
});

test('a scene whose situation was deleted says so', async () => {
  await renderEditor();
  const {store} = screen.UNSAFE_getByType(Provider).props;

  await act(async () =>
    store.dispatch(
      situationActions.deleteSituation(
        store.getState().settings.lastOpenedSituationId,
      ),
    ),
  );

  expect(screen.getByText('This situation no longer exists')).toBeOnTheScreen();
});
