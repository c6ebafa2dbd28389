import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  advanceTime,
  emitAppState,
  enterText,
  performAccessibilityAction,
  pressButton,
  readSavedRecords,
  relaunchApp,
  renderApp,
  renderEditor,
  submitText,
} from '../support/app';

/** Both presses arrive before React renders the result of the first. */
function doubleTapButton(name: string) {
  const button = screen.getByRole('button', {name});
  return act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test('an edit is saved when the app is backgrounded within the debounce', async () => {
  const {fileSystem} = await renderEditor({}, 'Details');
  enterText('Title', 'Edited');

  await emitAppState('background');
  await relaunchApp(fileSystem);

  expect(screen.getByText('Edited')).toBeOnTheScreen();
});

test('edits are saved on returning to the app after a full disk was freed', async () => {
  const {fileSystem} = await renderEditor({}, 'Details');
  fileSystem.failingOperations.add('writeFile');
  enterText('Title', 'Edited');
  await advanceTime(10_000);

  fileSystem.failingOperations.clear();
  await emitAppState('active');
  await relaunchApp(fileSystem);

  expect(screen.getByText('Edited')).toBeOnTheScreen();
});

test.each([
  [1, 1],
  [2, 0],
])(
  'with a dialog over the nudge panel, %s back presses leave %s panels',
  async (pressCount, expectedPanelCount) => {
    const {backButton} = await renderEditor({stones: [['red', 0, 0]]});
    await performAccessibilityAction(/^Red stone,/, 'activate');
    await pressButton('Clear board');

    for (let index = 0; index < pressCount; index += 1) {
      act(backButton.emitPress);
    }

    expect(screen.queryByText('Clear the board?')).toBeNull();
    expect(screen.queryAllByLabelText('From tee')).toHaveLength(
      expectedPanelCount,
    );
  },
);

test('a double tap on Create creates one situation', async () => {
  const {fileSystem} = await renderApp();
  await pressButton('New situation');

  await doubleTapButton('Create');

  expect(await readSavedRecords(fileSystem)).toHaveLength(1);
});

test('a double tap on Duplicate creates one copy', async () => {
  const {fileSystem} = await renderEditor();
  await pressButton('Menu');

  await doubleTapButton('Duplicate');

  expect(await readSavedRecords(fileSystem)).toHaveLength(2);
});

test('a double tap on "Save call" adds one call', async () => {
  const {fileSystem} = await renderEditor({}, 'Calls');
  await pressButton('Add call');
  enterText('Purpose', 'Guard');

  await doubleTapButton('Save call');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls).toHaveLength(1);
});

test('a second tap on Share just after the first resolved shares once', async () => {
  const {sharing} = await renderEditor();
  await pressButton('Brief');

  await pressButton('Share');
  await pressButton('Share');

  expect(sharing.shareTextWithImage).toHaveBeenCalledTimes(1);
});

test('an untouched call form closes without a question', async () => {
  await renderEditor({}, 'Calls');
  await pressButton('Add call');

  await pressButton('Close');

  expect(screen.getByText('No calls planned')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 'Save call'],
  ['Discard', 'No calls planned'],
])(
  'closing a half-filled call form and answering "%s" shows "%s"',
  async (buttonName, expectedText) => {
    await renderEditor({}, 'Calls');
    await pressButton('Add call');
    enterText('Purpose', 'Guard');

    await pressButton('Close');
    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('leaving the editor asks before discarding text over its limit', async () => {
  await renderEditor({}, 'Details');
  submitText('Ice note', 'n'.repeat(1001));

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a changed count is announced', async () => {
  await renderEditor({stones: [['red', 0, 2]]});

  await performAccessibilityAction(/^Red stone,/, 'Move down');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Red 1',
  );
});

test('a target can be set without a gesture', async () => {
  const {fileSystem} = await renderEditor({calls: [{}]}, 'Calls');
  await pressButton(/^Call 1/);

  await pressButton('Set a target');
  await pressButton('Move right');
  await pressButton('Save call');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls[0]).toMatchObject({targetX: 0.05, targetY: 0});
});

test('an unexpected error offers a way back to the book', async () => {
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  const {backButton} = await renderEditor();
  jest.spyOn(backButton, 'addListener').mockImplementation(() => {
    throw new Error('addListener failed');
  });
  await pressButton('Menu');

  await pressButton('Back to the Strategy Book');
  consoleErrorSpy.mockRestore();

  expect(
    screen.getByRole('heading', {name: 'Strategy Book'}),
  ).toBeOnTheScreen();
});
