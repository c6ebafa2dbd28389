import {screen} from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  readSavedRecords,
  renderEditor,
} from '../support/app';
import type {RecordOptions} from '../support/records';
import {createRequest} from '../support/shots';

async function renderNewCallForm(options: RecordOptions = {}) {
  const services = await renderEditor(options, 'Calls');
  await pressButton('Add call');
  return services;
}

test('saves every field of a new call', async () => {
  const {fileSystem} = await renderNewCallForm();

  await pressControl('radio', 'Yellow');
  await pressControl('radio', 'Out');
  await pressControl('radio', 'Peel');
  enterText('Purpose', 'Open the center');
  enterText('Miss to avoid', 'Nose');
  await pressButton('Save call');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls).toMatchObject([
    {
      thrower: 'yellow',
      turn: 'out',
      weight: 'peel',
      purpose: 'Open the center',
      missToAvoid: 'Nose',
    },
  ]);
});

test('rejects a blank purpose', async () => {
  await renderNewCallForm();

  enterText('Purpose', '  ');
  await pressButton('Save call');

  expect(screen.getByText('Enter a purpose')).toBeOnTheScreen();
});

test('defaults the thrower to the opposite of the previous call', async () => {
  await renderNewCallForm({calls: [{thrower: 'red'}]});

  expect(screen.getByRole('radio', {name: 'Yellow'})).toBeChecked();
});

test('editing a call keeps its index', async () => {
  const {fileSystem} = await renderEditor({calls: [{}, {}]}, 'Calls');

  await pressButton(/^Call 1/);
  enterText('Purpose', 'Edited');
  await pressButton('Save call');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls.map(call => call.purpose)).toEqual(['Edited', 'Purpose 2']);
});

test('defaults the thrower to the team whose stone is next', async () => {
  await renderNewCallForm({
    ownColor: 'red',
    hammer: 'red',
    nextStoneNumber: 13,
  });

  expect(screen.getByRole('radio', {name: 'Yellow'})).toBeChecked();
});

test('previews the call into the position that the earlier calls leave', async () => {
  await renderNewCallForm({calls: [createRequest('draw', 'in', 0, 0)]});

  await pressButton('Set a target');
  await pressControl('radio', 'Hit');

  expect(screen.getByText('Yellow 1')).toBeOnTheScreen();
});

test.each([
  ['', 'Draw to the button'],
  ['for the win', 'Draw to the button · for the win'],
])(
  'the suggested purpose turns "%s" into "%s"',
  async (typedText, expectedPurpose) => {
    await renderNewCallForm();
    enterText('Purpose', typedText);
    await pressButton('Set a target');

    await pressButton(/^Use as purpose/);

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue(
      expectedPurpose,
    );
  },
);

test('a shot that wrecks shows a warning', async () => {
  await renderNewCallForm({stones: [['yellow', 0.3, 2]]});

  await pressButton('Set a target');

  expect(screen.getByText(/^Wrecks on another stone/)).toBeOnTheScreen();
});

test('a shot that wrecks can still be saved', async () => {
  await renderNewCallForm({stones: [['yellow', 0.3, 2]]});
  enterText('Purpose', 'Draw');

  await pressButton('Set a target');
  await pressButton('Save call');

  expect(screen.getByTestId('next-rock-card')).toBeOnTheScreen();
});
