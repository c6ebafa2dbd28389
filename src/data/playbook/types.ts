import type {DoublesSetup} from 'domain/doublesSetup';
import type {Situation, StoneColor, Turn, Weight} from 'domain/types';
import type {ShotKind} from 'simulation';

export const PLAYBOOK_GROUPS = ['hammer', 'noHammer', 'doubles'] as const;
export type PlaybookGroup = (typeof PLAYBOOK_GROUPS)[number];

/** Our team is red. */
export interface PlaybookPosition {
  scoreboard: Pick<
    Situation,
    'endNumber' | 'ownScore' | 'oppScore' | 'nextStoneNumber'
  >;
  stones: [color: StoneColor, x: number, y: number][];
  /** A call's purpose is the name of its kind. */
  calls: [
    kind: ShotKind,
    turn: Turn,
    weight: Weight,
    targetX: number,
    targetY: number,
  ][];
  doublesSetup?: DoublesSetup;
}
