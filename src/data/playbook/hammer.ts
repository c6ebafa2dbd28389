import type {PlaybookPosition} from './types';

export const HAMMER_POSITIONS = {
  cornerGuard: {
    scoreboard: {endNumber: 1, ownScore: 0, oppScore: 0, nextStoneNumber: 2},
    stones: [['yellow', 0, 0.45]],
    calls: [
      ['cornerGuard', 'in', 'guard', -1.05, 3.3],
      ['centerGuard', 'in', 'guard', 0, 3],
    ],
  },
  aroundTheCorner: {
    scoreboard: {endNumber: 5, ownScore: 2, oppScore: 4, nextStoneNumber: 4},
    stones: [['red', -1.05, 3.3]],
    calls: [['comeAround', 'in', 'draw', -1.05, 0.3]],
  },
  splitTheHouse: {
    scoreboard: {endNumber: 3, ownScore: 1, oppScore: 1, nextStoneNumber: 10},
    stones: [['red', -1, 0]],
    calls: [
      ['draw.eightFoot', 'out', 'draw', 1, 0],
      ['hitAndStay', 'out', 'hit', 1, 0],
      ['hitAndStay', 'out', 'hit', 1, 0.27],
    ],
  },
  tiedComingHome: {
    scoreboard: {endNumber: 8, ownScore: 5, oppScore: 5, nextStoneNumber: 6},
    stones: [
      ['yellow', 0, 2.7],
      ['yellow', 0, 4.6],
      ['yellow', 0.05, 0.7],
      ['red', 0, 0.35],
      ['red', 0.9, 0.5],
    ],
    calls: [['peel', 'in', 'peel', 0.15, 4.6]],
  },
  blankOrTakeOne: {
    scoreboard: {endNumber: 7, ownScore: 4, oppScore: 4, nextStoneNumber: 16},
    stones: [['yellow', 0.8, 0.6]],
    calls: [['hitAndRollOut', 'out', 'peel', 0.95, 0.6]],
  },
  facingThree: {
    scoreboard: {endNumber: 4, ownScore: 2, oppScore: 2, nextStoneNumber: 16},
    stones: [
      ['yellow', 0.9, 0.2],
      ['yellow', -0.95, -0.4],
      ['yellow', -1.3, 0.8],
    ],
    calls: [['draw.fourFoot', 'in', 'draw', 0, 0.32]],
  },
  freeze: {
    scoreboard: {endNumber: 6, ownScore: 3, oppScore: 5, nextStoneNumber: 8},
    stones: [
      ['yellow', 0.1, -0.4],
      ['yellow', -0.15, -0.85],
      ['red', 1.05, 3.3],
    ],
    calls: [['freeze', 'out', 'draw', 0.1, -0.1]],
  },
  runback: {
    scoreboard: {endNumber: 6, ownScore: 3, oppScore: 4, nextStoneNumber: 14},
    stones: [
      ['red', 0.05, 2.2],
      ['yellow', 0, 0.3],
      ['red', -1, -0.2],
    ],
    calls: [['runback', 'in', 'peel', 0.05, 2.2]],
  },
} satisfies Record<string, PlaybookPosition>;
