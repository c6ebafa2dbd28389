import {previewSequence} from 'simulation';
import {
  buildRecord,
  type RecordOptions,
  type StoneTuple,
} from '../../support/records';
import {
  createRequest,
  matchPosition,
  previewRedCall,
  type CallTuple,
} from '../../support/shots';

test.each<[string, CallTuple, StoneTuple[]]>([
  ['draw.button', ['draw', 'in', 0, 0], []],
  ['centerGuard', ['guard', 'in', 0, 3], []],
  ['cornerGuard', ['guard', 'in', -1.05, 3.3], []],
  ['comeAround', ['draw', 'in', 0, 0], [['red', 0, 4]]],
  ['freeze', ['draw', 'in', 0, 0.29], [['yellow', 0, 0]]],
  ['throwThrough', ['hit', 'in', 0, 0], []],
  ['raise', ['tap', 'in', 0, 3], [['red', 0, 3]]],
  ['tapBack', ['tap', 'in', 0, 1], [['yellow', 0, 1]]],
  ['tick', ['tap', 'in', 0.2, 3], [['yellow', 0, 3]]],
  ['hitAndStay', ['hit', 'in', 0, 0], [['yellow', 0, 0]]],
  ['hitAndRoll', ['hit', 'in', 0.1, 0], [['yellow', 0, 0]]],
  ['hitAndRollOut', ['peel', 'in', 0.18, 0], [['yellow', 0, 0]]],
  ['peel', ['peel', 'in', 0.15, 3], [['yellow', 0, 3]]],
  [
    'doubleTakeout',
    ['peel', 'in', -0.09, 0.7],
    [
      ['yellow', -0.3, 0.7],
      ['yellow', 0.35, 0.3],
    ],
  ],
  [
    'runback',
    ['peel', 'in', 0, 2.2],
    [
      ['red', 0, 2.2],
      ['yellow', 0, 0.3],
    ],
  ],
  ['ownTakeout', ['hit', 'in', 0, 0], [['red', 0, 0]]],
])('names a %s', (expectedKind, call, stones) => {
  expect(previewRedCall(call, {stones}).kind).toBe(expectedKind);
});

test.each<[string | null, CallTuple, StoneTuple[]]>([
  [null, ['hit', 'in', 0, 0], [['yellow', 0, 0]]],
  [
    'wreck',
    ['hit', 'in', 0, 0],
    [
      ['yellow', 0, 0],
      ['yellow', 0, 3],
    ],
  ],
  ['unreachable', ['draw', 'in', 2.1, 0], []],
  ['noContact', ['hit', 'in', 0, 0], []],
])('warns %s', (expectedWarning, call, stones) => {
  expect(previewRedCall(call, {stones}).warning).toBe(expectedWarning);
});

test.each<[string | null, CallTuple, RecordOptions]>([
  [
    'freeGuardZone',
    ['peel', 'in', 1, 3],
    {nextStoneNumber: 5, stones: [['yellow', 1, 3]]},
  ],
  [
    null,
    ['peel', 'in', 1, 3],
    {nextStoneNumber: 6, stones: [['yellow', 1, 3]]},
  ],
  [null, ['peel', 'in', 1, 3], {nextStoneNumber: 5, stones: [['red', 1, 3]]}],
  [null, ['tap', 'in', 1, 3], {nextStoneNumber: 5, stones: [['yellow', 1, 3]]}],
  [
    'noTick',
    ['tap', 'in', 0.22, 4],
    {nextStoneNumber: 2, stones: [['yellow', 0, 4]]},
  ],
  [
    'noTick',
    ['tap', 'in', 0, 3],
    {nextStoneNumber: 2, stones: [['yellow', 0, 3]]},
  ],
  [
    null,
    ['tap', 'in', 0, 3],
    {
      discipline: 'mixedDoubles',
      nextStoneNumber: 1,
      stones: [['yellow', 0, 3]],
    },
  ],
  [
    'mixedDoubles',
    ['hit', 'in', 0, 0],
    {discipline: 'mixedDoubles', nextStoneNumber: 3, stones: [['red', 0, 0]]},
  ],
  [
    null,
    ['hit', 'in', 0, 0],
    {discipline: 'mixedDoubles', nextStoneNumber: 4, stones: [['red', 0, 0]]},
  ],
])('reports the violation %s for %j in %j', (expectedRule, call, options) => {
  expect(previewRedCall(call, options).outcome.violatedRule).toBe(expectedRule);
});

test('a violation removes the shooter and restores the stones', () => {
  const {outcome} = previewRedCall(['hit', 'in', 1, 3], {
    nextStoneNumber: 2,
    stones: [['yellow', 1, 3]],
  });

  expect(outcome.stones).toEqual([matchPosition({x: 1, y: 3})]);
});

describe('a sequence', () => {
  const buttonDraw = createRequest('draw', 'in', 0, 0);

  test('plays each call into the position that the last one left', () => {
    const {positions} = previewSequence(
      buildRecord({calls: [buttonDraw, createRequest('hit', 'in', 0, 0)]}),
    );

    expect(positions.map(stones => stones.map(stone => stone.color))).toEqual([
      [],
      ['red'],
      ['yellow'],
    ]);
  });

  test('stops at a call without a target', () => {
    expect(
      previewSequence(buildRecord({calls: [buttonDraw, {}, buttonDraw]})).shots,
    ).toHaveLength(1);
  });

  test('stops after the last stone of the end', () => {
    expect(
      previewSequence(
        buildRecord({nextStoneNumber: 16, calls: [buttonDraw, buttonDraw]}),
      ).shots,
    ).toHaveLength(1);
  });
});
