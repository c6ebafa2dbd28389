import fc from 'fast-check';
import {resolvePosition} from 'domain/placement';
import {clampToSheet, getDistance, type Point} from 'domain/sheet';
import {TURNS, WEIGHTS, type SheetStone} from 'domain/types';
import {createIceModel, simulateDelivery, solveDelivery} from 'simulation';
import {simulateWithFixedStep} from '../../support/fixedStepSimulator';
import {generateShots} from '../../support/randomShots';
import {createRequest, matchPosition} from '../../support/shots';

/** Uniform, unlike fc.double, which clusters near zero. */
function createRange(min: number, max: number) {
  return fc
    .integer({min: 0, max: 1000})
    .map(step => min + ((max - min) * step) / 1000);
}

function listPositions({
  shooter,
  stones,
}: {
  shooter: Point | null;
  stones: Point[];
}) {
  return shooter ? [shooter, ...stones] : stones;
}

function getMinDistance(positions: Point[]) {
  return Math.min(
    ...positions.flatMap((first, index) =>
      positions.slice(index + 1).map(second => getDistance(first, second)),
    ),
  );
}

const iceModels = fc
  .record({
    drawTimeSeconds: createRange(12, 16),
    curlMeters: createRange(0.3, 1.9),
  })
  .map(createIceModel);
const offsets = fc.record({
  x: createRange(-0.4, 0.4),
  y: createRange(-0.4, 0.4),
});
const turns = fc.constantFrom(...TURNS);

/** A shot into a cluster of touching stones, which may lie against a side or the hog line. */
const clusterShots = fc
  .record({
    center: fc.record({
      x: fc.constantFrom(-2.23, -1, 0, 0.6, 2.23),
      y: createRange(-1.9, 6.256),
    }),
    stoneOffsets: fc.array(offsets, {minLength: 1, maxLength: 15, size: 'max'}),
    targetOffset: offsets,
    weight: fc.constantFrom(...WEIGHTS),
    turn: turns,
  })
  .map(({center, stoneOffsets, targetOffset, weight, turn}) => {
    const addCenter = ({x, y}: Point) =>
      clampToSheet({x: center.x + x, y: center.y + y});
    const stones: SheetStone[] = [];
    for (const offset of stoneOffsets) {
      stones.push({
        id: `s${stones.length}`,
        color: 'red',
        ...resolvePosition(addCenter(offset), stones),
      });
    }
    const target = addCenter(targetOffset);
    return {stones, request: createRequest(weight, turn, target.x, target.y)};
  });

test('every shot ends before the event limit', () => {
  fc.assert(
    fc.property(iceModels, clusterShots, (iceModel, {stones, request}) => {
      const onEvent = jest.fn();

      simulateDelivery(
        iceModel,
        stones,
        solveDelivery(iceModel, request),
        onEvent,
      );

      expect(onEvent.mock.calls.length).toBeLessThan(400);
    }),
    {numRuns: 500},
  );
});

test('no shot leaves NaN or an overlap above 1 mm', () => {
  fc.assert(
    fc.property(iceModels, clusterShots, (iceModel, {stones, request}) => {
      const positions = listPositions(
        simulateDelivery(iceModel, stones, solveDelivery(iceModel, request)),
      );

      expect(positions.flatMap(({x, y}) => [x, y])).not.toContainEqual(NaN);
      expect(getMinDistance(positions)).toBeGreaterThan(0.289);
    }),
    {numRuns: 500},
  );
});

test('a draw to a reachable target on an open sheet stops within 1 cm of it', () => {
  const targets = fc.record({
    x: createRange(-1.6, 1.6),
    y: createRange(-1.9, 6.2),
  });

  fc.assert(
    fc.property(iceModels, turns, targets, (iceModel, turn, target) => {
      const {shooter} = simulateDelivery(
        iceModel,
        [],
        solveDelivery(
          iceModel,
          createRequest('draw', turn, target.x, target.y),
        ),
      );

      expect(getDistance(shooter!, target)).toBeLessThan(0.01);
    }),
  );
});

test('the mirrored shot gives the mirrored result', () => {
  fc.assert(
    fc.property(iceModels, clusterShots, (iceModel, {stones, request}) => {
      const mirroredStones = stones.map(stone => ({...stone, x: -stone.x}));
      const mirroredRequest = {
        ...request,
        isLeftHanded: true,
        targetX: -request.targetX,
      };

      const result = simulateDelivery(
        iceModel,
        stones,
        solveDelivery(iceModel, request),
      );
      const mirroredResult = simulateDelivery(
        iceModel,
        mirroredStones,
        solveDelivery(iceModel, mirroredRequest),
      );

      expect(listPositions(mirroredResult)).toEqual(
        listPositions(result).map(({x, y}) => matchPosition({x: -x, y})),
      );
    }),
    {numRuns: 500},
  );
});

// A 2 ms step cannot order the contacts of stones that start out touching, so
// those positions are left out. A graze can still fall on either side of a step.
test.each([
  [14, 1.2],
  [12, 0.3],
  [16, 1.9],
])(
  'on ice of %s s and %s m, 95%% of shots match the fixed-step integrator within 2 cm',
  (drawTimeSeconds, curlMeters) => {
    const iceModel = createIceModel({drawTimeSeconds, curlMeters});
    const shots = generateShots(iceModel, 8, 100, 3).filter(
      ({stones}) => getMinDistance(stones) > 0.3,
    );

    const matchingShots = shots.filter(({stones, delivery}) => {
      const actual = listPositions(
        simulateDelivery(iceModel, stones, delivery),
      );
      const expected = listPositions(
        simulateWithFixedStep(iceModel, stones, delivery),
      );
      return (
        actual.length === expected.length &&
        actual.every(
          (position, index) => getDistance(position, expected[index]) < 0.02,
        )
      );
    });

    expect(matchingShots.length / shots.length).toBeGreaterThanOrEqual(0.95);
  },
);
