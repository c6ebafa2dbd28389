import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  readSavedRecords,
  renderAnalysis,
} from '../../support/app';
import type {RecordOptions} from '../../support/records';
import {createRequest} from '../../support/shots';

const TAKEOUT: RecordOptions = {
  stones: [['yellow', 0, 0]],
  calls: [createRequest('hit', 'in', 0, 0)],
};

async function renderMisses(missToAvoid: string) {
  const services = await renderAnalysis({
    stones: [['yellow', -1.2, 0]],
    calls: [{...createRequest('draw', 'in', 0, 0.8), missToAvoid}],
  });
  await pressControl('tab', 'Misses');
  return services;
}

test('the odds follow the skill level', async () => {
  await renderAnalysis(TAKEOUT);

  await pressButton('Skill level');
  await pressControl('radio', 'Elite');
  await pressButton('Close');

  expect(screen.getByText('Elite · estimate')).toBeOnTheScreen();
  expect(screen.getByText('Comes off as called: 66%')).toBeOnTheScreen();
});

test('without a hammer, win chance asks for it and shows no number', async () => {
  await renderAnalysis(TAKEOUT);

  expect(screen.getByText('Who has the hammer?')).toBeOnTheScreen();
  expect(screen.queryByTestId('end-result')).toBeNull();
});

test('choosing the hammer answers "take one or blank?"', async () => {
  await renderAnalysis({...TAKEOUT, endNumber: 7});

  await pressControl('radio', 'Red');

  expect(screen.getAllByTestId('end-result')[3]).toHaveTextContent('Blank79%');
  expect(
    screen.getByText('A blank is better than taking one.'),
  ).toBeOnTheScreen();
});

test('one tap makes the costliest miss the miss to avoid', async () => {
  const {fileSystem} = await renderMisses('');

  await pressButton('Make “Light” the miss to avoid');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls[0].missToAvoid).toBe('Light: leaves Yellow 1');
});

test.each([
  ['Cancel', 'Deep'],
  ['Replace', 'Light: leaves Yellow 1'],
])(
  'answering "%s" over an existing miss stores "%s"',
  async (buttonName, expectedText) => {
    const {fileSystem} = await renderMisses('Deep');

    await pressButton('Make “Light” the miss to avoid');
    await pressButton(buttonName);

    const [{calls}] = await readSavedRecords(fileSystem);
    expect(calls[0].missToAvoid).toBe(expectedText);
  },
);

test('tapping a miss plays it', async () => {
  await renderMisses('');

  await pressButton(/^Heavy/);

  expect(screen.getByTestId('moving-stone')).toBeOnTheScreen();
});

test('an inserted idea has the same odds as a call', async () => {
  await renderAnalysis({stones: [['yellow', 0, 0]]});
  const ideaOdds = screen.getByText(/^Comes off as called/).props.children;

  await pressButton('Add idea A to the call sheet');

  expect(screen.getByText('Call 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(ideaOdds)).toBeOnTheScreen();
});

test('an idea is inserted at the displayed step', async () => {
  const {fileSystem} = await renderAnalysis({
    calls: [createRequest('draw', 'in', 1.5, 0), {}],
  });
  await pressButton('Next rock');
  await pressControl('tab', 'Ideas');

  await pressButton('Add idea A to the call sheet');

  const [{calls}] = await readSavedRecords(fileSystem);
  expect(calls).toMatchObject([
    {purpose: 'Purpose 1'},
    {thrower: 'yellow', purpose: expect.stringMatching(/^Draw/)},
    {purpose: 'Purpose 2'},
  ]);
});

test.each<[RecordOptions, RegExp]>([
  [{}, /need the next stone number/],
  [{nextStoneNumber: 6}, /The reply is not considered/],
  [{nextStoneNumber: 16, hammer: 'red'}, /ranked by win chance/],
  [{stones: Array(8).fill(['red', 0, 0])}, /^Red has no stones left/],
])('ideas for %j explain %s', async (options, expectedText) => {
  await renderAnalysis(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
