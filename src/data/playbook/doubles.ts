import type {PlaybookPosition} from './types';

export const DOUBLES_POSITIONS = {
  doublesOpening: {
    scoreboard: {endNumber: 1, ownScore: 0, oppScore: 0, nextStoneNumber: 1},
    doublesSetup: {hammer: 'yellow', formation: 'center'},
    stones: [],
    calls: [
      ['comeAround', 'in', 'draw', 0, 0.15],
      ['freeze', 'in', 'draw', 0, 0.46],
    ],
  },
  powerPlayDefense: {
    scoreboard: {endNumber: 6, ownScore: 6, oppScore: 4, nextStoneNumber: 1},
    doublesSetup: {hammer: 'yellow', formation: 'powerPlayRight'},
    stones: [],
    calls: [['tick', 'in', 'tap', 1.32, 3.345]],
  },
} satisfies Record<string, PlaybookPosition>;
