import {getScheduledStone} from 'domain/game';
import {formatGameState, formatScheduledStone} from 'formatters/game';
import {buildRecord, type RecordOptions} from '../support/records';

test.each<[RecordOptions, string]>([
  [{nextStoneNumber: 1}, 'Stone 1 · Yellow lead'],
  [{nextStoneNumber: 4}, 'Stone 4 · Red lead'],
  [{nextStoneNumber: 5}, 'Stone 5 · Yellow second'],
  [{nextStoneNumber: 8}, 'Stone 8 · Red second'],
  [{nextStoneNumber: 9}, 'Stone 9 · Yellow third'],
  [{nextStoneNumber: 12}, 'Stone 12 · Red third'],
  [{nextStoneNumber: 13}, 'Stone 13 · Yellow fourth'],
  [{nextStoneNumber: 16}, 'Stone 16 · Red fourth'],
  [{nextStoneNumber: 10, discipline: 'mixedDoubles'}, 'Stone 10 · Red'],
  [{nextStoneNumber: 3, hammer: 'unknown'}, 'Stone 3'],
])('formats the next stone of %j as "%s"', (options, expectedText) => {
  const {situation} = buildRecord({hammer: 'red', ...options});

  expect(formatScheduledStone(getScheduledStone(situation, 0)!)).toBe(
    expectedText,
  );
});

test.each<[RecordOptions, string]>([
  [
    {endNumber: 7, ownScore: 4, oppScore: 5, hammer: 'red'},
    'One down with hammer, two ends to play',
  ],
  [
    {endNumber: 8, ownScore: 3, hammer: 'yellow'},
    'Three up without hammer, last end',
  ],
  [{endNumber: 9, hammer: 'red'}, 'Tied with hammer, extra end'],
  [{scheduledEndCount: 10}, 'Tied, ten ends to play'],
  [{endNumber: 9, oppScore: 11}, '11 down'],
])('formats the game state of %j as "%s"', (options, expectedText) => {
  expect(formatGameState(buildRecord(options).situation)).toBe(expectedText);
});
