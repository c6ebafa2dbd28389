import {continueSituation, findContinuationBlocker} from 'domain/continuation';
import {validateRecord} from 'domain/recordSchemas';
import {
  buildRecord,
  createSequentialId,
  createStones,
} from '../support/records';

const context = {
  createId: createSequentialId,
  timestamp: '2027-01-08T00:00:00.000Z',
};

test('a continuation with a stone beyond the hog line and an 80-character title passes the loader', () => {
  const source = buildRecord({title: 't'.repeat(80), calls: [{}, {}]});
  const stones = createStones(['red', 0, 6.54], ['yellow', 0, 6.2]);

  const record = continueSituation({source, stones, playedCount: 1}, context);

  expect(validateRecord(record)).toEqual(record);
});

test.each([
  ['fourPlayer', 15, 8, null],
  ['fourPlayer', 16, 8, 'endComplete'],
  ['fourPlayer', null, 9, 'tooManyStones'],
  ['mixedDoubles', 10, 6, 'endComplete'],
  ['mixedDoubles', 9, 7, 'tooManyStones'],
] as const)(
  'in %s, after stone %s with %s red stones, the blocker is %s',
  (discipline, nextStoneNumber, redCount, expectedBlocker) => {
    const source = buildRecord({discipline, nextStoneNumber});
    const stones = createStones(...Array(redCount).fill(['red', 0, 0]));

    expect(findContinuationBlocker({source, stones, playedCount: 1})).toBe(
      expectedBlocker,
    );
  },
);
