import {formatBriefText} from 'formatters/brief';
import {buildRecord} from '../support/records';

test('names the opponent and our color', () => {
  const text = formatBriefText(
    buildRecord({
      opponent: 'Thistle',
      ownColor: 'yellow',
      ownScore: 4,
      oppScore: 5,
    }),
  );

  expect(text).toContain(
    'vs Thistle · End 1\nScore: Us (Yellow) 4 – 5 Them (Red)',
  );
});

test('keeps placeholder syntax in user text literal', () => {
  const iceNote = '%{note} {{note}} $& <b>';

  expect(formatBriefText(buildRecord({iceNote}))).toContain(
    `Ice note: ${iceNote}`,
  );
});

test('mentions a measure for a later point', () => {
  const record = buildRecord({
    stones: [
      ['red', 0, 0],
      ['red', 1.002, 0],
      ['yellow', -1, 0],
    ],
  });

  expect(formatBriefText(record)).toContain('Count: Red 1 · Measure for 2');
});

test('lists the stones in play by distance, with their position names', () => {
  const record = buildRecord({
    stones: [
      ['yellow', 0, 3],
      ['red', -0.3, 0.4],
      ['red', 0, -3],
    ],
  });

  expect(formatBriefText(record)).toContain(
    '\n• Red: Top four-foot, left (50 cm)\n• Yellow: Tight center guard\n\n',
  );
});
