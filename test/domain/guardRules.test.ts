import {getProtectingRule} from 'domain/guardRules';

test.each([
  ['fourPlayer', 5, 'yellow', 1, 3, 'freeGuardZone'],
  ['fourPlayer', 6, 'yellow', 1, 3, null],
  ['fourPlayer', null, 'yellow', 1, 3, null],
  ['fourPlayer', 2, 'red', 1, 3, null],
  ['fourPlayer', 2, 'yellow', 0, 1.974, null],
  ['fourPlayer', 2, 'yellow', 0, 1.975, 'noTick'],
  ['fourPlayer', 2, 'yellow', -0.145, 3, 'noTick'],
  ['fourPlayer', 2, 'yellow', -0.146, 3, 'freeGuardZone'],
  ['fourPlayer', 2, 'yellow', 2.1, 0.145, null],
  ['fourPlayer', 2, 'yellow', 2.1, 0.146, 'freeGuardZone'],
  ['mixedDoubles', 3, 'red', 0, 0, 'mixedDoubles'],
  ['mixedDoubles', 3, 'yellow', 0, 3, 'mixedDoubles'],
  ['mixedDoubles', 4, 'yellow', 0, 3, null],
  ['mixedDoubles', 1, 'yellow', 0, -1.975, null],
] as const)(
  'in %s with red throwing stone %s, a %s stone at (%s, %s) is protected by %s',
  (discipline, stoneNumber, color, x, y, expectedRule) => {
    expect(
      getProtectingRule(
        {id: 's0', color, x, y},
        {discipline, stoneNumber, thrower: 'red'},
      ),
    ).toBe(expectedRule);
  },
);
