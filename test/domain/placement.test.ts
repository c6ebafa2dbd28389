import fc from 'fast-check';
import {resolvePosition} from 'domain/placement';
import {getDistance, type Point} from 'domain/sheet';

test.each<[string, Point, Point[], Point]>([
  ['keeps a free position', {x: 1, y: 2}, [{x: 0, y: 0}], {x: 1, y: 2}],
  [
    'keeps a touching position',
    {x: 0, y: 0.69},
    [{x: 0, y: 0.4}],
    {x: 0, y: 0.69},
  ],
  [
    'clamps to the side and the hog line',
    {x: 9, y: 9},
    [],
    {x: 2.23, y: 6.256},
  ],
  ['clamps to the back boards', {x: -9, y: -9}, [], {x: -2.23, y: -3.513}],
  ['snaps to touching', {x: 0.1, y: 0}, [{x: 0, y: 0}], {x: 0.29, y: 0}],
  [
    'resolves identical centers toward the hog line',
    {x: 1, y: 1},
    [{x: 1, y: 1}],
    {x: 1, y: 1.29},
  ],
  [
    'snaps between two stones',
    {x: 0, y: -0.01},
    [
      {x: -0.2, y: 0},
      {x: 0.2, y: 0},
    ],
    {x: 0, y: -0.21},
  ],
  [
    'snaps along the side',
    {x: 2.23, y: 0.01},
    [{x: 2.03, y: 0}],
    {x: 2.23, y: 0.21},
  ],
])('%s', (_description, requestedPosition, otherStones, expected) => {
  expect(resolvePosition(requestedPosition, otherStones)).toEqual({
    x: expect.closeTo(expected.x, 6),
    y: expect.closeTo(expected.y, 6),
  });
});

test('no sequence of drops overlaps or leaves the sheet', () => {
  const offset = fc.double({min: -0.5, max: 0.5, noNaN: true});
  const clusterCenter = fc.record({
    x: fc.constantFrom(-2.23, 0, 2.23),
    y: fc.constantFrom(-3.513, 0, 6.256),
  });
  const drops = fc.array(fc.record({x: offset, y: offset}), {
    minLength: 16,
    maxLength: 40,
  });

  fc.assert(
    fc.property(clusterCenter, drops, (center, offsets) => {
      let stones: Point[] = [];
      for (const {x, y} of offsets) {
        const position = resolvePosition(
          {x: center.x + x, y: center.y + y},
          stones,
        );

        expect(
          Math.min(...stones.map(stone => getDistance(stone, position))),
        ).toBeGreaterThan(0.289999);
        expect(Math.abs(position.x)).toBeLessThan(2.230001);
        expect(position.y).toBeLessThan(6.256001);
        expect(position.y).toBeGreaterThan(-3.513001);
        stones = [...stones, position].slice(-15);
      }
    }),
  );
});
