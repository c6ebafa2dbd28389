import {duplicateSituation} from 'domain/situation';
import {buildRecord, createSequentialId} from '../support/records';

const context = {
  createId: createSequentialId,
  timestamp: '2027-01-08T00:00:00.000Z',
};

test.each([
  ['a short title', 'Steal', 'Steal (alt)'],
  ['an 80-character title', 'a'.repeat(80), `${'a'.repeat(74)} (alt)`],
  [
    'a title with a surrogate pair at the limit',
    `${'a'.repeat(73)}🥌🥌`,
    `${'a'.repeat(73)} (alt)`,
  ],
])('names the duplicate of %s', (_description, title, expectedTitle) => {
  expect(
    duplicateSituation(buildRecord({title}), context).situation.title,
  ).toBe(expectedTitle);
});

test('gives the duplicate, its stones and its calls new ids', () => {
  const source = buildRecord({stones: [['red', 0, 0]], calls: [{}]});

  const duplicate = duplicateSituation(source, context);

  expect(duplicate.situation.id).not.toBe(source.situation.id);
  expect(duplicate.stones[0].id).not.toBe(source.stones[0].id);
  expect(duplicate.calls[0].id).not.toBe(source.calls[0].id);
});
