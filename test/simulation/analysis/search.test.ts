import {calculateScore} from 'domain/count';
import {
  createObjective,
  createShotSetup,
  searchShots,
  type Suggestion,
} from 'simulation';
import * as simulator from 'simulation/physics/simulateDelivery';
import {
  buildRecord,
  type RecordOptions,
  type StoneTuple,
} from '../../support/records';
import {runTask} from '../../support/tasks';

function searchForRed(options: RecordOptions) {
  const {situation, stones} = buildRecord({
    hammer: 'red',
    nextStoneNumber: 16,
    ...options,
  });
  return runTask(
    searchShots({
      setup: createShotSetup(situation, stones, 0, 'red'),
      objective: createObjective(situation, 0, 'red'),
      skillLevel: 'elite',
      isLeftHanded: false,
      isLastStone: situation.nextStoneNumber === 16,
    }),
  );
}

function summarizeSuggestion({kind, shot}: Suggestion) {
  return {
    kind,
    weight: shot.request.weight,
    ...calculateScore(shot.outcome.stones),
  };
}

test('finds an open double for three', () => {
  const [best] = searchForRed({
    stones: [
      ['yellow', -0.3, 0.7],
      ['yellow', 0.35, 0.3],
      ['red', -1.2, 0.6],
      ['red', 1.1, 1],
    ],
  });

  expect(summarizeSuggestion(best)).toMatchObject({
    kind: 'doubleTakeout',
    scoringColor: 'red',
    count: 3,
  });
});

test('draws for one against three', () => {
  const [best] = searchForRed({
    stones: [
      ['yellow', 0.9, 0.2],
      ['yellow', -0.95, -0.4],
      ['yellow', -1.3, 0.8],
    ],
  });

  expect(summarizeSuggestion(best)).toMatchObject({
    weight: 'draw',
    scoringColor: 'red',
    count: 1,
  });
});

test.each([
  [7, 'none'],
  [8, 'red'],
])(
  'tied with hammer in end %s of 8, the best last stone leaves scoringColor %s',
  (endNumber, scoringColor) => {
    const [best] = searchForRed({endNumber, stones: [['yellow', 0.8, 0.6]]});

    expect(summarizeSuggestion(best)).toMatchObject({scoringColor});
  },
);

test('blanks an empty house by throwing through', () => {
  expect(searchForRed({endNumber: 7})[0].kind).toBe('throwThrough');
});

test('finds a runback onto a buried stone', () => {
  const [best] = searchForRed({
    stones: [
      ['red', 0, 2.1],
      ['yellow', 0, 0.3],
      ['red', -1, -0.2],
    ],
  });

  expect(summarizeSuggestion(best)).toMatchObject({
    kind: 'runback',
    scoringColor: 'red',
  });
});

describe('with an opposing guard in front of shot rock', () => {
  const stones: StoneTuple[] = [
    ['yellow', 0, 2.05],
    ['yellow', 0, 0.1],
    ['red', -1.3, 0],
    ['red', -1.1, 0.9],
  ];

  function removesGuard({shot}: Suggestion) {
    return !shot.outcome.stones.some(
      stone => stone.id === shot.setup.stones[0].id,
    );
  }

  test('stone 6 suggests the runback that removes the guard', () => {
    const suggestions = searchForRed({stones, nextStoneNumber: 6});

    expect(suggestions.filter(removesGuard).map(({kind}) => kind)).toContain(
      'runback',
    );
  });

  test('stone 5 suggests nothing that removes the guard', () => {
    const suggestions = searchForRed({
      stones,
      nextStoneNumber: 5,
      hammer: 'yellow',
    });

    expect(suggestions.map(removesGuard)).toEqual([false, false, false]);
  });
});

test('runs at most 12,000 simulations', () => {
  const simulationSpy = jest.spyOn(simulator, 'simulateDelivery');

  searchForRed({
    stones: [
      ['yellow', 0, 0],
      ['red', 1, 3],
    ],
  });

  expect(simulationSpy.mock.calls.length).toBeGreaterThan(3000);
  expect(simulationSpy.mock.calls.length).toBeLessThanOrEqual(12_000);
});

test('plays for a point in a game that is already lost', () => {
  const [best] = searchForRed({endNumber: 8, oppScore: 5});

  expect(summarizeSuggestion(best)).toMatchObject({
    scoringColor: 'red',
    count: 1,
  });
});
