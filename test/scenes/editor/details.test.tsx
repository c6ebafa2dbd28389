import {screen} from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  readSavedRecords,
  renderEditor,
  submitText,
} from '../../support/app';

const OVERLONG_NOTE = 'n'.repeat(1001);

test.each([
  ['Title', 'Enter a title', ''],
  ['End', 'Enter 1 to 12', '13'],
  ['Our score', 'Enter 0 to 30', '31'],
  ['Opponent', 'Too long to save. Use 80 characters or fewer.', 'o'.repeat(81)],
  ['Ice note', '1001/1000', OVERLONG_NOTE],
])('an invalid %s shows "%s"', async (label, expectedText, text) => {
  await renderEditor({}, 'Details');

  enterText(label, text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [
    'backspacing the title keeps the title',
    'Title',
    ['St', 'S', ''],
    {title: 'Steal'},
  ],
  [
    'typing a score of 45 keeps the score',
    'Our score',
    ['4', '45'],
    {ownScore: 2},
  ],
  [
    'pasting past the limit keeps the last valid note',
    'Ice note',
    ['Keen', OVERLONG_NOTE],
    {iceNote: 'Keen'},
  ],
])('%s', async (_description, label, keystrokeTexts, expectedFields) => {
  const {fileSystem} = await renderEditor(
    {title: 'Steal', ownScore: 2},
    'Details',
  );

  keystrokeTexts.forEach(text => enterText(label, text));

  const [{situation}] = await readSavedRecords(fileSystem);
  expect(situation).toMatchObject(expectedFields);
});

test('an emptied title is restored on blur', async () => {
  await renderEditor({title: 'Steal'}, 'Details');

  submitText('Title', '');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Steal');
});

test('text over the limit stays in its field across tabs', async () => {
  await renderEditor({}, 'Details');
  submitText('Ice note', OVERLONG_NOTE);

  await pressControl('tab', 'House');
  await pressControl('tab', 'Details');

  expect(screen.getByLabelText('Ice note')).toHaveDisplayValue(OVERLONG_NOTE);
});

test('a valid field saves while another is invalid', async () => {
  const {fileSystem} = await renderEditor({}, 'Details');
  submitText('Ice note', OVERLONG_NOTE);

  await pressButton('Increase: End');

  const [{situation}] = await readSavedRecords(fileSystem);
  expect(situation.endNumber).toBe(2);
});

test('a stepper button is disabled at its limit', async () => {
  await renderEditor({ownScore: 30}, 'Details');

  expect(
    screen.getByRole('button', {name: 'Increase: Our score'}),
  ).toBeDisabled();
});

test.each([
  ['fourPlayer', '13', 13],
  ['fourPlayer', '', null],
  ['mixedDoubles', '11', 3],
] as const)(
  'in %s, the next stone number "%s" replaces 3 with %s',
  async (discipline, text, expectedNumber) => {
    const {fileSystem} = await renderEditor(
      {discipline, nextStoneNumber: 3},
      'Details',
    );

    enterText('Next stone number', text);

    const [{situation}] = await readSavedRecords(fileSystem);
    expect(situation.nextStoneNumber).toBe(expectedNumber);
  },
);
