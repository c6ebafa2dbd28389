import {createIceModel, simulateDelivery, solveDelivery} from 'simulation';
import {createStones, type StoneTuple} from '../../support/records';
import {
  createRequest,
  DEFAULT_ICE_MODEL,
  matchPosition,
  type CallTuple,
} from '../../support/shots';

function simulateCall(call: CallTuple, stones: StoneTuple[]) {
  return simulateDelivery(
    DEFAULT_ICE_MODEL,
    createStones(...stones),
    solveDelivery(DEFAULT_ICE_MODEL, createRequest(...call)),
  );
}

test.each([
  [14, 1.2, 0.9694, 0.008764],
  [12, 0.3, 1.3651, 0.003306],
  [16, 1.9, 0.7182, 0.009725],
])(
  'ice of %s s and %s m has frictionScale %s and curlGain %s',
  (drawTimeSeconds, curlMeters, frictionScale, curlGain) => {
    const iceModel = createIceModel({drawTimeSeconds, curlMeters});

    expect(iceModel.frictionScale).toBeCloseTo(frictionScale, 3);
    expect(iceModel.curlGain).toBeCloseTo(curlGain, 5);
  },
);

test.each([
  [14, 1.2, 'guard', 1.94, 16.12, 1.187],
  [14, 1.2, 'draw', 2.06, 14, 1.2],
  [14, 1.2, 'tap', 2.156, 12.84, 0.829],
  [14, 1.2, 'control', 2.45, 10.48, 0.45],
  [14, 1.2, 'hit', 2.659, 9.36, 0.329],
  [14, 1.2, 'peel', 3.009, 7.99, 0.214],
  [12, 0.3, 'guard', 2.268, 13.84, 0.297],
  [12, 0.3, 'draw', 2.411, 12, 0.3],
  [12, 0.3, 'tap', 2.525, 10.98, 0.204],
  [12, 0.3, 'control', 2.872, 8.95, 0.11],
  [12, 0.3, 'hit', 3.12, 7.99, 0.08],
  [12, 0.3, 'peel', 3.533, 6.81, 0.052],
  [16, 1.9, 'guard', 1.694, 18.4, 1.875],
  [16, 1.9, 'draw', 1.798, 16, 1.9],
  [16, 1.9, 'tap', 1.88, 14.7, 1.335],
  [16, 1.9, 'control', 2.134, 12.02, 0.728],
  [16, 1.9, 'hit', 2.315, 10.74, 0.533],
  [16, 1.9, 'peel', 2.617, 9.19, 0.348],
] as const)(
  'on ice of %s s and %s m, an in-turn %s has speed %s, time %s and broom %s',
  (drawTimeSeconds, curlMeters, weight, speed, time, broomX) => {
    const request = createRequest(
      weight,
      'in',
      0,
      weight === 'guard' ? 3.5 : 0,
    );

    expect(
      solveDelivery(createIceModel({drawTimeSeconds, curlMeters}), request),
    ).toMatchObject({
      releaseSpeed: expect.closeTo(speed, 2.5),
      hogToHogSeconds: expect.closeTo(time, 1.5),
      broomX: expect.closeTo(broomX, 2.5),
    });
  },
);

test.each<[CallTuple, StoneTuple[], number[][]]>([
  [
    ['tap', 'in', 0, 3],
    [['red', 0, 3]],
    [
      [0.019, 3.283],
      [-0.085, 0.096],
    ],
  ],
  [['hit', 'in', 0, 0], [['red', 0, 0]], [[0.013, 0.269]]],
  [['control', 'out', 0.08, 0], [['red', 0, 0]], [[0.351, 0.125]]],
  [
    ['tap', 'out', 0, 1.29],
    [
      ['red', 0, 1],
      ['red', 0, 0.71],
    ],
    [
      [0.001, 1.287],
      [0.004, 0.997],
      [0.078, -1.02],
    ],
  ],
])(
  '%j into %j leaves the shooter and stones at %j',
  (call, stones, expectedPositions) => {
    const result = simulateCall(call, stones);

    expect([result.shooter, ...result.stones]).toEqual(
      expectedPositions.map(([x, y]) => matchPosition({x, y})),
    );
  },
);

test('a left-handed in-turn is a right-handed out-turn', () => {
  const delivery = solveDelivery(DEFAULT_ICE_MODEL, {
    ...createRequest('draw', 'in', 0, 0),
    isLeftHanded: true,
  });

  expect(delivery).toMatchObject({
    rotation: 'counterclockwise',
    broomX: expect.closeTo(-1.2),
  });
});

test.each<[CallTuple, boolean]>([
  [['draw', 'in', 2, 0], false],
  [['draw', 'in', 2.02, 0], true],
  [['guard', 'in', 0, 6.25], false],
  [['guard', 'in', 0, 6.26], true],
  [['draw', 'in', 0, -1.97], false],
  [['draw', 'in', 0, -1.98], true],
])('%j on an open sheet is removed: %s', (call, expected) => {
  expect(simulateCall(call, []).shooter === null).toBe(expected);
});

test('a shooter that touches a stone stays in play short of the hog line', () => {
  expect(
    simulateCall(['tap', 'in', 0, 6.256], [['red', 0, 6.256]]).shooter?.y,
  ).toBeGreaterThan(6.256);
});

test('a stone against the side stays until it is struck', () => {
  expect(
    simulateCall(['draw', 'in', 0, 0], [['red', 2.23, 0]]).stones,
  ).toHaveLength(1);
});

test('a stone out of play takes no part', () => {
  expect(simulateCall(['draw', 'in', 0, -1.9], [['red', 0, -2]])).toEqual({
    shooter: matchPosition({x: 0, y: -1.9}),
    stones: [],
  });
});
