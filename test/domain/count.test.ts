import fc from 'fast-check';
import {calculateCount} from 'domain/count';
import {createStones, type StoneTuple} from '../support/records';

test.each<[string, StoneTuple[], string, number]>([
  ['an empty sheet', [], 'none', 0],
  [
    'a stone that exactly touches the twelve-foot',
    [['red', 0, 1.974]],
    'red',
    1,
  ],
  ['a stone 1 mm outside the twelve-foot', [['red', 0, 1.975]], 'none', 0],
  ['a stone that overhangs the back line', [['yellow', 0, -1.9]], 'yellow', 1],
  ['a stone behind the back line', [['yellow', 0, -1.98]], 'none', 0],
  [
    'a gap of exactly 5 mm',
    [
      ['red', 1, 0],
      ['yellow', -1.005, 0],
    ],
    'red',
    1,
  ],
  [
    'a gap of 4.9 mm',
    [
      ['red', 1, 0],
      ['yellow', -1.0049, 0],
    ],
    'measure',
    0,
  ],
  [
    'a tie within one color',
    [
      ['red', 1, 0],
      ['red', -1, 0],
    ],
    'red',
    2,
  ],
  [
    'an opposing guard',
    [
      ['red', 1, 0],
      ['red', 0, 1.9],
      ['yellow', 0, 3],
    ],
    'red',
    2,
  ],
  [
    'a tie for second',
    [
      ['red', 0, 0],
      ['red', 1, 0],
      ['yellow', -1, 0],
    ],
    'red',
    1,
  ],
])('counts %s', (_description, tuples, scoringColor, count) => {
  expect(calculateCount(createStones(...tuples))).toMatchObject({
    scoringColor,
    count,
  });
});

test('lists the lying stones nearest first', () => {
  const stones = createStones(
    ['red', 1, 0],
    ['yellow', 0, 1.5],
    ['red', 0, 0.2],
  );

  expect(calculateCount(stones).lyingStoneIds).toEqual(['s2', 's0']);
});

test.each([
  [0.997, 2],
  [1.003, 2],
  [0.99, null],
])(
  'with the second red stone at %s m and yellow at 1 m, measuredPoint is %s',
  (x, expectedPoint) => {
    const stones = createStones(
      ['red', 0, 0],
      ['red', x, 0],
      ['yellow', -1, 0],
    );

    expect(calculateCount(stones).measuredPoint).toBe(expectedPoint);
  },
);

test('does not depend on stone order', () => {
  // A coarse grid makes exact ties frequent.
  const coordinate = fc.integer({min: -4, max: 4}).map(step => step / 2);
  const tuple = fc.tuple(
    fc.constantFrom('red' as const, 'yellow' as const),
    coordinate,
    coordinate,
  );
  const permutations = fc
    .array(tuple, {maxLength: 16})
    .map(tuples => createStones(...tuples))
    .chain(stones =>
      fc.tuple(
        fc.constant(stones),
        fc.shuffledSubarray(stones, {minLength: stones.length}),
      ),
    );

  fc.assert(
    fc.property(permutations, ([stones, shuffledStones]) => {
      expect(calculateCount(shuffledStones)).toEqual(calculateCount(stones));
    }),
    {numRuns: 2000},
  );
});
