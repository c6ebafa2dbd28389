import {DISCIPLINES} from 'domain/types';
import {getWinProbability, getWinProbabilityAfterEnd} from 'simulation';

const states = DISCIPLINES.flatMap(discipline =>
  Array.from({length: 12 * 61}, (_, index) => ({
    discipline,
    endsRemaining: 1 + Math.floor(index / 61),
    scoreDifference: (index % 61) - 30,
  })).flatMap(state => [true, false].map(hasHammer => ({...state, hasHammer}))),
);

test.each([
  ['fourPlayer', 1, 0, 0.793],
  ['fourPlayer', 1, -1, 0.457],
  ['fourPlayer', 1, -2, 0.16],
  ['fourPlayer', 2, 0, 0.675],
  ['fourPlayer', 8, 0, 0.624],
  ['mixedDoubles', 1, 0, 0.736],
  ['mixedDoubles', 1, -1, 0.452],
  ['mixedDoubles', 1, -2, 0.143],
  ['mixedDoubles', 2, 0, 0.623],
  ['mixedDoubles', 8, 0, 0.587],
] as const)(
  'in %s with %s ends left and a lead of %s, the hammer wins %s',
  (discipline, endsRemaining, scoreDifference, expected) => {
    expect(
      getWinProbability({
        discipline,
        endsRemaining,
        scoreDifference,
        hasHammer: true,
      }),
    ).toBeCloseTo(expected, 2);
  },
);

test('the two teams’ probabilities sum to 1 in every state', () => {
  for (const state of states) {
    const opposingState = {
      ...state,
      scoreDifference: -state.scoreDifference,
      hasHammer: !state.hasHammer,
    };

    expect(
      getWinProbability(state) + getWinProbability(opposingState),
    ).toBeCloseTo(1, 12);
  }
});

test('one more point never lowers the probability', () => {
  for (const state of states) {
    expect(
      getWinProbability({...state, scoreDifference: state.scoreDifference + 1}),
    ).toBeGreaterThanOrEqual(getWinProbability(state));
  }
});

test.each([
  ['fourPlayer', 1, 1],
  ['fourPlayer', -1, 0],
  ['fourPlayer', 0, 0.793],
  ['mixedDoubles', 0, 0.264],
] as const)(
  'in %s, tied with hammer in the last end, scoring %s wins %s',
  (discipline, points, expected) => {
    expect(
      getWinProbabilityAfterEnd(
        {discipline, endsRemaining: 1, scoreDifference: 0, hasHammer: true},
        points,
      ),
    ).toBeCloseTo(expected, 2);
  },
);
