import type {PlaybookPosition} from './types';

export const NO_HAMMER_POSITIONS = {
  centerGuard: {
    scoreboard: {endNumber: 1, ownScore: 0, oppScore: 0, nextStoneNumber: 1},
    stones: [],
    calls: [
      ['centerGuard', 'in', 'guard', 0, 2.8],
      ['cornerGuard', 'out', 'guard', 1.05, 3.4],
      ['comeAround', 'out', 'draw', 0, 0.45],
    ],
  },
  aroundTheCenter: {
    scoreboard: {endNumber: 3, ownScore: 1, oppScore: 1, nextStoneNumber: 3},
    stones: [
      ['red', 0, 2.8],
      ['yellow', 1.05, 3.4],
    ],
    calls: [['comeAround', 'out', 'draw', 0, 0.45]],
  },
  oneUpWithout: {
    scoreboard: {endNumber: 8, ownScore: 5, oppScore: 4, nextStoneNumber: 3},
    stones: [
      ['red', 0, 2.6],
      ['yellow', 1.05, 3.4],
    ],
    calls: [['comeAround', 'out', 'draw', 0, 0.5]],
  },
  mustSteal: {
    scoreboard: {endNumber: 8, ownScore: 5, oppScore: 5, nextStoneNumber: 3},
    stones: [
      ['red', 0, 2.7],
      ['yellow', 0, 0.4],
    ],
    calls: [['centerGuard', 'in', 'guard', 0, 4.9]],
  },
  double: {
    scoreboard: {endNumber: 6, ownScore: 4, oppScore: 3, nextStoneNumber: 13},
    stones: [
      ['yellow', -0.3, 0.7],
      ['yellow', 0.35, 0.3],
      ['red', -1.3, -0.3],
    ],
    calls: [['doubleTakeout', 'in', 'peel', -0.11, 0.7]],
  },
  protectALead: {
    scoreboard: {endNumber: 7, ownScore: 6, oppScore: 3, nextStoneNumber: 7},
    stones: [
      ['yellow', -1.05, 3.2],
      ['yellow', 1.05, 3.6],
      ['yellow', -1, 0.2],
      ['red', 0, 0.3],
      ['red', 0, 0.95],
    ],
    calls: [['peel', 'in', 'peel', -0.88, 3.2]],
  },
} satisfies Record<string, PlaybookPosition>;
