import {screen} from '@testing-library/react-native';
import {
  performAccessibilityAction,
  pressButton,
  pressControl,
  readSavedRecords,
  renderEditor,
  submitText,
} from '../../support/app';

async function renderSelectedStone() {
  const services = await renderEditor({stones: [['red', 0, 1]]});
  await performAccessibilityAction(/^Red stone,/, 'activate');
  return services;
}

test.each([
  ['5 cm', 'Move left', {x: -0.05, y: 1}],
  ['20 cm', 'Move up', {x: 0, y: 1.2}],
])(
  'a %s step with "%s" moves the stone to %j',
  async (step, buttonName, expectedPosition) => {
    const {fileSystem} = await renderSelectedStone();

    await pressControl('radio', step);
    await pressButton(buttonName);

    const [{stones}] = await readSavedRecords(fileSystem);
    expect(stones[0]).toMatchObject(expectedPosition);
  },
);

test('a coordinate that is not a number shows an error', async () => {
  await renderSelectedStone();

  submitText('From tee', 'abc');

  expect(screen.getByText('Enter a number')).toBeOnTheScreen();
});

test('a candidate is named in its spoken label', async () => {
  await renderSelectedStone();

  await pressButton('Shot rock candidate');

  expect(
    screen.getByLabelText(/^Red stone, 100 cm.*shot rock candidate/),
  ).toBeOnTheScreen();
});

test('a stone behind the back line is labeled out of play', async () => {
  await renderEditor({stones: [['red', 0, -2.5]]});

  expect(
    screen.getByLabelText(/^Red stone, 250 cm.*out of play/i),
  ).toBeOnTheScreen();
});

test('Delete removes the selected stone', async () => {
  await renderSelectedStone();

  await pressButton('Delete');

  expect(screen.queryByLabelText(/^Red stone,/)).toBeNull();
});

test.each([
  ['Cancel', 1],
  ['Clear board', 0],
])(
  'answering the clear confirmation with "%s" leaves %s stones',
  async (buttonName, expectedStoneCount) => {
    await renderEditor({stones: [['red', 0, 1]]});

    await pressButton('Clear board');
    await pressButton(buttonName);

    expect(screen.queryAllByLabelText(/^Red stone,/)).toHaveLength(
      expectedStoneCount,
    );
  },
);
