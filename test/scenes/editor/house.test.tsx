import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  advanceTime,
  relaunchApp,
  performAccessibilityAction,
  pressButton,
  readSavedRecords,
  renderEditor,
  submitText,
} from '../../support/app';

async function renderSelectedStone() {
  const services = await renderEditor({stones: [['red', 0, 1]]});
  await performAccessibilityAction(/^Red stone,/, 'activate');
  return services;
}

test('a nudge moves the stone 5 cm', async () => {
  const {fileSystem} = await renderSelectedStone();

  await pressButton('Move left');

  const [{stones}] = await readSavedRecords(fileSystem);
  expect(stones[0]).toMatchObject({x: -0.05, y: 1});
});

test('the coarse step moves the stone 20 cm', async () => {
  await renderSelectedStone();

  await pressButton('Step, 5 cm');
  await pressButton('Move up');

  expect(screen.getByLabelText('From tee')).toHaveDisplayValue('1.200');
});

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

test('nudge arrows follow the screen on a flipped board', async () => {
  await renderSelectedStone();
  await pressButton('Flip to the thrower’s view');

  await pressButton('Move up');

  expect(screen.getByLabelText('From tee')).toHaveDisplayValue('0.950');
});

test('the orientation is remembered at the next launch', async () => {
  const {fileSystem} = await renderEditor();
  await pressButton('Flip to the thrower’s view');
  await advanceTime(600);

  await relaunchApp(fileSystem);
  await pressButton('Untitled');

  expect(screen.getByLabelText('Flip to the skip’s view')).toBeOnTheScreen();
});

describe('a held nudge button', () => {
  async function holdNudgeButton() {
    await renderSelectedStone();
    fireEvent(screen.getByLabelText('Move up'), 'longPress');
    for (let index = 0; index < 3; index += 1) {
      await advanceTime(100);
    }
    fireEvent(screen.getByLabelText('Move up'), 'pressOut');
    await advanceTime(500);
  }

  test('repeats until it is released', async () => {
    await holdNudgeButton();

    expect(screen.getByLabelText('From tee')).toHaveDisplayValue('1.200');
  });

  test('is one undo step', async () => {
    await holdNudgeButton();

    await pressButton('Undo');

    expect(screen.getByLabelText('From tee')).toHaveDisplayValue('1.000');
  });
});

test('an add button shows how many stones are left', async () => {
  await renderEditor({stones: [['red', 0, 0]]});

  expect(
    within(screen.getByLabelText('+ Red')).getByText('7'),
  ).toBeOnTheScreen();
});

test('mixed doubles stops at six stones of a color', async () => {
  await renderEditor({
    discipline: 'mixedDoubles',
    stones: Array(6).fill(['red', 0, 0]),
  });

  expect(screen.getByRole('button', {name: '+ Red'})).toBeDisabled();
});

test('a protected guard is named in its spoken label', async () => {
  await renderEditor({
    hammer: 'red',
    nextStoneNumber: 2,
    stones: [['yellow', 0, 3]],
  });

  expect(
    screen.getByLabelText(
      'Yellow stone, 300 cm from the button, Tight center guard, protected',
    ),
  ).toBeOnTheScreen();
});

test('a stone beyond those thrown is added with a hint', async () => {
  await renderEditor({nextStoneNumber: 1});

  await pressButton('+ Red');

  expect(screen.getByLabelText(/^Red stone,/)).toBeOnTheScreen();
  expect(screen.getByText('More stones than thrown')).toBeOnTheScreen();
});

test('without a stone number the board shows no order, protection or hint', async () => {
  await renderEditor({hammer: 'red', stones: [['yellow', 0, 3]]});

  expect(screen.queryByText(/^Stone \d|protected|thrown/)).toBeNull();
});
