import {screen, within} from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  performAccessibilityAction,
  pressButton,
  pressControl,
  readSavedRecords,
  relaunchApp,
  renderApp,
  renderEditor,
  selectMenuItem,
  submitText,
} from '../support/app';
import {buildRecord} from '../support/records';

async function placeStone(color: 'Red' | 'Yellow', x: string, y: string) {
  await pressButton(`+ ${color}`);
  await performAccessibilityAction(/^(Red|Yellow) stone,/, 'activate');
  submitText('Off center', x);
  submitText('From tee', y);
}

async function duplicateAndMoveYellowStone() {
  await selectMenuItem('Duplicate');
  await performAccessibilityAction(/^Yellow stone,/, 'activate');
  submitText('From tee', '0');
}

test('1: an empty app shows "No situations yet"', async () => {
  await renderApp();

  expect(screen.getByText('No situations yet')).toBeOnTheScreen();
});

test('1: the first launch shows the notice', async () => {
  await renderApp();

  expect(screen.getByText(/rules on devices and coaching/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Understood'})).toBeOnTheScreen();
});

test('2: a new situation with an empty title is rejected', async () => {
  const {fileSystem} = await renderApp();
  await pressButton('New situation');

  enterText('Title', '');
  await pressButton('Create');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  expect(await readSavedRecords(fileSystem)).toEqual([]);
});

test('3: two red stones inside a yellow one read "Red 2"', async () => {
  await renderEditor();

  await placeStone('Red', '0', '0.3');
  await placeStone('Red', '0.5', '0.5');
  await placeStone('Yellow', '0', '1.0');

  expect(screen.getByText('Red 2')).toBeOnTheScreen();
});

test('4: an overlapping stone snaps to touching and leaves "Red 1"', async () => {
  await renderEditor();

  await placeStone('Red', '0', '0.3');
  await placeStone('Yellow', '0', '0.3005');

  expect(screen.getByLabelText(/^Yellow stone, 59 cm/)).toBeOnTheScreen();
  expect(screen.getByText('Red 1')).toBeOnTheScreen();
});

test('5: stones 3 mm apart in distance need a measure', async () => {
  await renderEditor();

  await placeStone('Red', '0.8', '0');
  await placeStone('Yellow', '−0.803', '0');

  expect(screen.getByText('Too close to call — measure')).toBeOnTheScreen();
});

test.each([
  ['1.97', 'Yellow 1'],
  ['1.98', 'No stones in house'],
])('6: a yellow stone at y = %s reads "%s"', async (y, expectedBanner) => {
  await renderEditor();

  await placeStone('Yellow', '0', y);

  expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
});

test('7: "+ Red" is disabled with 8 red stones on the board', async () => {
  await renderEditor();

  for (let index = 0; index < 8; index += 1) {
    await pressButton('+ Red');
  }

  expect(screen.getAllByLabelText(/^Red stone,/)).toHaveLength(8);
  expect(screen.getByRole('button', {name: '+ Red'})).toBeDisabled();
});

test('8: deleting call 1 makes call 2 the large card', async () => {
  await renderEditor({calls: [{}, {}, {}]}, 'Calls');

  await pressButton('Options for call 1');
  await pressButton('Delete');

  expect(
    within(screen.getByTestId('next-rock-card')).getByText('Purpose 2'),
  ).toBeOnTheScreen();
});

test('9: Compare shows both boards of an edited duplicate with their counts', async () => {
  await renderEditor({
    stones: [
      ['red', 0.5, 0],
      ['yellow', 0, 1],
    ],
  });
  await duplicateAndMoveYellowStone();

  await selectMenuItem('Compare with…');

  expect(screen.getAllByLabelText(/^House diagram/)).toHaveLength(2);
  expect(screen.getByText('Red 1')).toBeOnTheScreen();
  expect(screen.getByText('Yellow 1')).toBeOnTheScreen();
});

test('9: editing a duplicate leaves the original unchanged', async () => {
  const original = buildRecord({stones: [['yellow', 0, 1]]});
  const {fileSystem} = await renderApp([original]);
  await pressButton('Untitled');

  await duplicateAndMoveYellowStone();

  const [savedOriginal, savedDuplicate] = await readSavedRecords(fileSystem);
  expect(savedOriginal).toEqual(original);
  expect(savedDuplicate.stones[0].y).toBe(0);
});

test('10: the ice note survives a force-quit', async () => {
  const {fileSystem} = await renderEditor({}, 'Details');
  enterText('Ice note', 'Frosty on the left');
  await advanceTime(600);

  await relaunchApp(fileSystem);
  await pressButton('Untitled');
  await pressControl('tab', 'Details');

  expect(screen.getByLabelText('Ice note')).toHaveDisplayValue(
    'Frosty on the left',
  );
});

test('11: the shared text has the count, the next rock, every call and the ice note', async () => {
  const {sharing} = await renderEditor({
    iceNote: 'Keen',
    stones: [['red', 0, 0]],
    calls: [{}, {}, {}],
  });
  await pressButton('Brief');

  await pressButton('Share');

  const [text] = sharing.shareTextWithImage.mock.calls[0];
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'Count: Red 1',
      'Next rock: Red · In-turn draw — Purpose 1',
      '1. Red · In-turn draw — Purpose 1',
      '2. Yellow · In-turn draw — Purpose 2',
      '3. Red · In-turn draw — Purpose 3',
      'Ice note: Keen',
    ]),
  );
});

test('12: a deleted situation leaves the list and storage', async () => {
  const record = buildRecord({stones: [['red', 0, 0]], calls: [{}]});
  const {fileSystem} = await renderApp([record]);

  await performAccessibilityAction(/^Untitled/, 'Delete');
  await pressButton('Delete');
  await advanceTime(600);

  expect(screen.getByText('No situations yet')).toBeOnTheScreen();
  expect([...fileSystem.files.keys()]).toEqual([]);
});
