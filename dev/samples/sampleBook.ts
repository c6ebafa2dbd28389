import dayjs from 'dayjs';
import type {SituationRecord} from 'domain/types';
import {buildRecord, type RecordOptions, type StoneTuple} from './buildRecord';

function getTimestamps(ageMinutes: number): RecordOptions {
  const timestamp = dayjs().subtract(ageMinutes, 'minute').toISOString();
  return {createdAt: timestamp, updatedAt: timestamp};
}

const SEVENTH_END: RecordOptions = {
  opponent: 'Granite Club',
  objective: 'Score two; never give up a steal',
  endNumber: 7,
  nextStoneNumber: 12,
  ownScore: 4,
  oppScore: 5,
  hammer: 'red',
  iceNote: 'Runs straight on the left until the hog line, then finishes hard.',
};

const SEVENTH_END_STONES: StoneTuple[] = [
  ['red', -0.3, 0.42],
  ['red', -0.72, -0.45],
  ['red', 0.7, 3],
  ['yellow', -1.2, 0.75],
  ['yellow', -0.15, 3.45],
];

export function createSampleBook(): SituationRecord[] {
  const original = buildRecord({
    ...SEVENTH_END,
    ...getTimestamps(2),
    createdAt: getTimestamps(30).createdAt,
    title: 'Two with hammer',
    stones: [
      ...SEVENTH_END_STONES,
      ['yellow', 0.25, -1.42],
      ['yellow', 1.3, -2.6],
    ],
    calls: [
      {
        turn: 'in',
        weight: 'draw',
        purpose: 'Come around the corner guard to lie three',
        missToAvoid: 'Heavy: behind the tee gives them a freeze',
        targetX: 0.78,
        targetY: 0.4,
      },
      {
        turn: 'out',
        weight: 'hit',
        purpose: 'They hit our open stone and roll in',
        missToAvoid: 'A roll behind the center guard',
        targetX: -0.68,
        targetY: -0.17,
      },
      {
        turn: 'out',
        weight: 'control',
        purpose: 'Remove their shooter and stay',
        missToAvoid: 'Wrecking on our top stone',
        targetX: -0.6,
        targetY: -0.1,
      },
      {turn: 'in', weight: 'draw', purpose: 'Last-chance freeze on shot rock'},
    ],
  });

  return [
    original,
    buildRecord({
      ...SEVENTH_END,
      ...getTimestamps(9),
      title: 'Two with hammer (alt)',
      duplicatedFromId: original.situation.id,
      stones: [...SEVENTH_END_STONES, ['yellow', 0.25, -0.2]],
      calls: [
        {
          turn: 'in',
          weight: 'control',
          purpose: 'Remove shot rock and stay for three',
          missToAvoid: 'Narrow: wrecking on the center guard',
          targetX: 0.25,
          targetY: -0.2,
        },
      ],
    }),
    buildRecord({
      ...getTimestamps(24 * 60),
      title: 'Steal in the extra',
      opponent: 'Équipe Rivière',
      endNumber: 9,
      ownScore: 6,
      oppScore: 6,
      ownColor: 'yellow',
      nextStoneNumber: 5,
      hammer: 'red',
      stones: [
        ['yellow', 0.05, 2.9],
        ['yellow', -0.1, 0.5],
        ['red', 0.6, -0.7],
        ['red', 1.3, 3.6],
      ],
      calls: [
        {
          turn: 'out',
          weight: 'guard',
          purpose: 'Second center guard, high',
          targetX: 0,
          targetY: 4.9,
        },
      ],
    }),
    buildRecord({
      ...getTimestamps(4 * 24 * 60),
      title: 'Take one or blank?',
      opponent: 'Thistle',
      endNumber: 5,
      ownScore: 3,
      oppScore: 3,
      hammer: 'red',
      stones: [
        ['red', 0.8, 0],
        ['yellow', -0.803, 0],
      ],
      nextStoneNumber: 16,
      calls: [
        {
          turn: 'in',
          weight: 'hit',
          purpose: 'Hit and stay for two',
          targetX: -0.803,
          targetY: 0,
        },
      ],
    }),
    buildRecord({
      ...getTimestamps(6 * 24 * 60),
      title: 'Too early to peel',
      opponent: 'Junior practice',
      hammer: 'yellow',
      nextStoneNumber: 3,
      stones: [
        ['red', 0, 0.5],
        ['yellow', 1.1, 3.2],
      ],
      calls: [
        {
          turn: 'out',
          weight: 'peel',
          purpose: 'Show why the corner guard stays',
          targetX: 0.95,
          targetY: 3.2,
        },
        {
          turn: 'in',
          weight: 'draw',
          purpose: 'Show the wrong turn to the wing',
          targetX: 2.1,
          targetY: 0,
        },
      ],
    }),
    buildRecord({
      ...getTimestamps(27 * 24 * 60),
      title: 'Opening end',
      opponent: 'Lakeside',
      stones: [
        ['yellow', 0, 2.6],
        ['red', -1.2, 2.9],
      ],
    }),
  ];
}
