import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  performAccessibilityAction,
  pressButton,
  pressControl,
  readSavedRecords,
  relaunchApp,
  renderApp,
} from '../support/app';
import {buildRecord} from '../support/records';

const olderRecord = buildRecord({
  title: 'Plan A',
  opponent: 'Thistle',
  ownColor: 'yellow',
});
const newerRecord = buildRecord({
  title: 'Plan B',
  updatedAt: '2026-02-01T00:00:00.000Z',
});

function listRowTitles() {
  return screen.queryAllByText(/^Plan /).map(element => element.props.children);
}

test('lists the most recently updated situation first', async () => {
  await renderApp([olderRecord, newerRecord]);

  expect(listRowTitles()).toEqual(['Plan B', 'Plan A']);
});

test('opening a situation does not reorder the list', async () => {
  await renderApp([olderRecord, newerRecord]);

  await pressButton('Plan A');
  await pressButton('Back');

  expect(listRowTitles()).toEqual(['Plan B', 'Plan A']);
});

test('an edited situation moves to the top', async () => {
  await renderApp([olderRecord, newerRecord]);

  await pressButton('Plan A');
  await pressButton('+ Red');
  await pressButton('Back');

  expect(listRowTitles()).toEqual(['Plan A', 'Plan B']);
});

test('a row summarizes the game and the count', async () => {
  await renderApp([
    buildRecord({
      opponent: 'Thistle',
      endNumber: 7,
      ownScore: 4,
      oppScore: 5,
      stones: [['red', 0, 0]],
    }),
  ]);

  expect(screen.getByLabelText(/^Untitled/)).toHaveTextContent(
    /vs Thistle.*End 7 · 4–5.*Red 1/,
  );
});

test('search filters the rows', async () => {
  await renderApp([olderRecord, newerRecord]);

  enterText('Search title or opponent', 'thistle');

  expect(listRowTitles()).toEqual(['Plan A']);
});

test('a search without results says so', async () => {
  await renderApp([olderRecord]);

  enterText('Search title or opponent', 'granite');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('the long-press menu duplicates a row', async () => {
  await renderApp([olderRecord]);

  fireEvent(screen.getByText('Plan A'), 'longPress');
  await pressButton('Duplicate');

  expect(listRowTitles()).toEqual(['Plan A (alt)', 'Plan A']);
});

test('cancelling the delete confirmation keeps the situation', async () => {
  const {fileSystem} = await renderApp([olderRecord]);

  await performAccessibilityAction(/^Plan A/, 'Delete');
  await pressButton('Cancel');

  expect(await readSavedRecords(fileSystem)).toEqual([olderRecord]);
});

test('an acknowledged notice does not return at the next launch', async () => {
  const {fileSystem} = await renderApp();
  await pressButton('Understood');
  await advanceTime(600);

  await relaunchApp(fileSystem);

  expect(screen.getByText('Strategy Book')).toBeOnTheScreen();
  expect(screen.queryByText('Understood')).toBeNull();
});

test('reports a record that fails validation', async () => {
  await renderApp([olderRecord, buildRecord({endNumber: 99})]);

  expect(screen.getByText('1 situation could not be read')).toBeOnTheScreen();
});

test('the unreadable-record message can be dismissed', async () => {
  await renderApp([buildRecord({endNumber: 99})]);

  await pressButton('Dismiss');

  expect(screen.queryByText(/could not be read/)).toBeNull();
});

test('a new situation takes its opponent and color from the last opened one', async () => {
  const {fileSystem} = await renderApp([olderRecord]);
  await pressButton('Plan A');
  await pressButton('Back');

  await pressButton('New situation');
  await pressButton('Create');

  const [, newRecord] = await readSavedRecords(fileSystem);
  expect(newRecord.situation).toMatchObject({
    opponent: 'Thistle',
    ownColor: 'yellow',
  });
});

test('a mixed doubles power play gives the house stone to the hammer team', async () => {
  const {fileSystem} = await renderApp();
  await pressButton('New situation');

  await pressControl('radio', 'Mixed doubles');
  await pressControl('radio', 'Left');
  await pressButton('Create');

  expect(await readSavedRecords(fileSystem)).toMatchObject([
    {
      situation: {discipline: 'mixedDoubles', hammer: 'red'},
      stones: [
        {color: 'red', x: -1.219, y: 0.145},
        {color: 'yellow', x: -1.11, y: 3.345},
      ],
    },
  ]);
});

test('a new situation takes its ice from the last opened one', async () => {
  const {fileSystem} = await renderApp([
    buildRecord({drawTimeSeconds: 15.2, curlMeters: 0.6}),
  ]);
  await pressButton('Untitled');
  await pressButton('Back');

  await pressButton('New situation');
  await pressButton('Create');

  const [, newRecord] = await readSavedRecords(fileSystem);
  expect(newRecord.situation).toMatchObject({
    drawTimeSeconds: 15.2,
    curlMeters: 0.6,
  });
});
