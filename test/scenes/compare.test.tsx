import {screen} from '@testing-library/react-native';
import type {SituationRecord} from 'domain/types';
import {
  pressButton,
  pressControl,
  renderApp,
  selectMenuItem,
} from '../support/app';
import {buildRecord} from '../support/records';
import {createRequest} from '../support/shots';

const source = buildRecord({
  title: 'Plan A',
  stones: [
    ['red', 0, 0],
    ['yellow', 1, 0],
  ],
});
const duplicate = buildRecord({
  title: 'Plan B',
  duplicatedFromId: source.situation.id,
  stones: [
    ['red', 0, 0],
    ['yellow', 1, 1],
  ],
});
const unrelatedRecord = buildRecord({
  title: 'Plan C',
  updatedAt: '2026-02-01T00:00:00.000Z',
});

async function renderCompare(
  record: SituationRecord,
  otherRecords: SituationRecord[],
) {
  await renderApp([record, ...otherRecords]);
  await pressButton(record.situation.title);
  await selectMenuItem('Compare with…');
}

function listTitles() {
  return screen.getAllByText(/^Plan /).map(element => element.props.children);
}

test('opens a duplicate beside its source', async () => {
  await renderCompare(duplicate, [source, unrelatedRecord]);

  expect(listTitles()).toEqual(['Plan A', 'Plan B']);
});

test('counts a moved stone as one difference', async () => {
  await renderCompare(duplicate, [source]);

  expect(screen.getByText('1 stone differs')).toBeOnTheScreen();
});

test('the picker of a linked situation lists only related ones', async () => {
  await renderCompare(source, [duplicate, unrelatedRecord]);

  expect(listTitles()).toEqual(['Plan B']);
});

test('"Show all situations" appends the unrelated ones', async () => {
  await renderCompare(source, [duplicate, unrelatedRecord]);

  await pressButton('Show all situations');

  expect(listTitles()).toEqual(['Plan B', 'Plan C']);
});

test('the picker lists all situations when the source was deleted', async () => {
  await renderCompare(duplicate, [unrelatedRecord]);

  expect(listTitles()).toEqual(['Plan C']);
});

test('Open shows that side in the editor', async () => {
  await renderCompare(duplicate, [source]);

  await pressButton('Open Plan A');

  expect(screen.getByRole('heading', {name: 'Plan A'})).toBeOnTheScreen();
});

test('offers Duplicate when there is nothing to compare', async () => {
  await renderCompare(source, []);

  await pressButton('Duplicate');

  expect(screen.getByRole('heading', {name: 'Plan A (alt)'})).toBeOnTheScreen();
});

test('"After next rock" shows the count that each first call leaves', async () => {
  const drawPlan = buildRecord({
    title: 'Plan A',
    stones: [['yellow', 0, 0]],
    calls: [createRequest('draw', 'in', 1, 0)],
  });
  const hitPlan = buildRecord({
    title: 'Plan B',
    duplicatedFromId: drawPlan.situation.id,
    stones: [['yellow', 0, 0]],
    calls: [createRequest('hit', 'in', 0, 0)],
  });
  await renderCompare(hitPlan, [drawPlan]);

  await pressControl('radio', 'After next rock');

  expect(screen.getAllByTestId('side-heading')[0]).toHaveTextContent(
    /Yellow 1/,
  );
  expect(screen.getAllByTestId('side-heading')[1]).toHaveTextContent(/Red 1/);
});

test('shows the odds of each side that has a playable first call', async () => {
  const plan = buildRecord({
    title: 'Plan B',
    duplicatedFromId: source.situation.id,
    calls: [createRequest('draw', 'in', 0, 0)],
  });

  await renderCompare(plan, [source]);

  expect(screen.getAllByText(/^Comes off as called/)).toHaveLength(1);
});
