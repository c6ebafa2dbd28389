import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  readSavedRecords,
  renderAnalysis,
} from '../../support/app';
import {createRequest, matchPosition} from '../../support/shots';

const DRAW_THEN_HIT = {
  nextStoneNumber: 7,
  calls: [createRequest('draw', 'in', 0, 0), createRequest('hit', 'in', 0, 0)],
};
const SHOT_DURATION_MS = 5000;

test('stepping forward shows the count after the next call', async () => {
  await renderAnalysis(DRAW_THEN_HIT);

  await pressButton('Next rock');

  expect(screen.getByTestId('step-count')).toHaveTextContent(/Yellow 1/);
});

test('Play runs through the whole sequence', async () => {
  await renderAnalysis(DRAW_THEN_HIT);

  await pressButton('Play');
  await advanceTime(SHOT_DURATION_MS);
  await advanceTime(SHOT_DURATION_MS);

  expect(screen.getByText('After call 2')).toBeOnTheScreen();
});

test('Pause holds the current call', async () => {
  await renderAnalysis(DRAW_THEN_HIT);
  await pressButton('Play');

  await pressButton('Pause');
  await advanceTime(SHOT_DURATION_MS);

  expect(screen.getByText('Call 1 of 2')).toBeOnTheScreen();
});

test('playback does not change the situation', async () => {
  const {fileSystem} = await renderAnalysis(DRAW_THEN_HIT);

  await pressButton('Play');
  await advanceTime(SHOT_DURATION_MS);

  expect(await readSavedRecords(fileSystem)).toMatchObject([
    {stones: [], situation: {updatedAt: '2026-01-01T00:00:00.000Z'}},
  ]);
});

test('a played violation is explained', async () => {
  await renderAnalysis({
    nextStoneNumber: 2,
    stones: [['yellow', 1, 3]],
    calls: [createRequest('peel', 'in', 1, 3)],
  });

  await pressButton('Next rock');

  expect(
    screen.getByText(/^Call 1 broke a rule. Free guard zone/),
  ).toBeOnTheScreen();
});

test('a call without a target offers to set one', async () => {
  await renderAnalysis({calls: [{}]});

  await pressButton('Set a target');

  expect(screen.getByRole('heading', {name: 'Edit call'})).toBeOnTheScreen();
});

test('"Continue from here" saves the shown position as a linked situation', async () => {
  const {fileSystem} = await renderAnalysis(DRAW_THEN_HIT);
  await pressButton('Next rock');

  await pressButton('Continue from here');

  const [source, continuation] = await readSavedRecords(fileSystem);
  expect(continuation).toMatchObject({
    situation: {
      title: 'Untitled (alt)',
      duplicatedFromId: source.situation.id,
      nextStoneNumber: 8,
    },
    stones: [matchPosition({x: 0, y: 0})],
    calls: [{order: 0, weight: 'hit'}],
  });
});

test('after the last stone the button reads "End complete"', async () => {
  await renderAnalysis({...DRAW_THEN_HIT, nextStoneNumber: 16});

  await pressButton('Next rock');

  expect(screen.getByRole('button', {name: 'End complete'})).toBeDisabled();
});
