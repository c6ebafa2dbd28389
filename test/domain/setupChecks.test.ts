import {
  findCallOutOfTurn,
  hasMoreCallsThanStones,
  hasMoreStonesThanThrown,
} from 'domain/setupChecks';
import {buildRecord} from '../support/records';

test.each([
  ['fourPlayer', 'red', 4, 1, 2, false],
  ['fourPlayer', 'red', 4, 2, 1, true],
  ['fourPlayer', 'unknown', 4, 2, 1, false],
  ['fourPlayer', 'unknown', 4, 2, 2, true],
  ['fourPlayer', 'red', null, 8, 8, false],
  ['mixedDoubles', 'red', 1, 1, 1, false],
  ['mixedDoubles', 'red', 1, 1, 2, true],
] as const)(
  'in %s with hammer %s before stone %s, %s red and %s yellow are more than thrown: %s',
  (discipline, hammer, nextStoneNumber, redCount, yellowCount, expected) => {
    const stones = [
      ...Array(redCount).fill(['red', 0, 0]),
      ...Array(yellowCount).fill(['yellow', 0, 0]),
    ];

    expect(
      hasMoreStonesThanThrown(
        buildRecord({discipline, hammer, nextStoneNumber, stones}),
      ),
    ).toBe(expected);
  },
);

test.each([
  [15, false],
  [16, true],
  [null, false],
])(
  'from stone %s, two calls are more than the stones left: %s',
  (nextStoneNumber, expected) => {
    expect(
      hasMoreCallsThanStones(buildRecord({nextStoneNumber, calls: [{}, {}]})),
    ).toBe(expected);
  },
);

test.each([
  ['red', false],
  ['yellow', true],
  ['unknown', false],
] as const)(
  'with hammer %s, a red call for stone 2 is out of turn: %s',
  (hammer, expected) => {
    expect(
      findCallOutOfTurn(
        buildRecord({hammer, nextStoneNumber: 2, calls: [{thrower: 'red'}]}),
      ) !== undefined,
    ).toBe(expected);
  },
);
