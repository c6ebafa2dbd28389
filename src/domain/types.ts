import type {Point} from './sheet';

export const SCHEMA_VERSION = 1;

export const STONE_COLORS = ['red', 'yellow'] as const;
export type StoneColor = (typeof STONE_COLORS)[number];

export const HAMMERS = ['red', 'yellow', 'unknown'] as const;
export type Hammer = (typeof HAMMERS)[number];

export const TURNS = ['in', 'out'] as const;
export type Turn = (typeof TURNS)[number];

export const WEIGHTS = [
  'guard',
  'draw',
  'tap',
  'control',
  'hit',
  'peel',
] as const;
export type Weight = (typeof WEIGHTS)[number];

export const DISCIPLINES = ['fourPlayer', 'mixedDoubles'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const SCHEDULED_END_COUNTS = [6, 8, 10] as const;

export const BOARD_ORIENTATIONS = ['skipView', 'throwerView'] as const;
export type BoardOrientation = (typeof BOARD_ORIENTATIONS)[number];

export const SKILL_LEVELS = ['club', 'competitive', 'elite'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export const LANGUAGE_SETTINGS = ['system', 'en', 'fr'] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** Both describe a draw to the button. */
export interface IceConditions {
  /** From hog line to hog line. */
  drawTimeSeconds: number;
  /** The broom's distance from the center line. */
  curlMeters: number;
}

/** The fields of a situation that the user edits. */
export interface SituationDetails extends IceConditions {
  title: string;
  objective: string;
  opponent: string;
  endNumber: number;
  ownScore: number;
  oppScore: number;
  ownColor: StoneColor;
  hammer: Hammer;
  iceNote: string;
  scheduledEndCount: (typeof SCHEDULED_END_COUNTS)[number];
  nextStoneNumber: number | null;
}

export interface Situation extends SituationDetails {
  id: string;
  discipline: Discipline;
  duplicatedFromId: string | null;
  createdAt: string;
  updatedAt: string;
  schemaVersion: number;
}

/** The values of the fields that a stored situation may omit. */
export const SITUATION_DEFAULTS = {
  discipline: 'fourPlayer',
  scheduledEndCount: 8,
  nextStoneNumber: null,
  drawTimeSeconds: 14,
  curlMeters: 1.2,
} as const satisfies Partial<Situation>;

/** The fields of a stone that the rules depend on. */
export interface SheetStone extends Point {
  id: string;
  color: StoneColor;
}

export interface Stone extends SheetStone {
  situationId: string;
  candidate: boolean;
}

/** The fields of a call that the user edits. */
export interface CallDetails {
  thrower: StoneColor;
  turn: Turn;
  isLeftHanded: boolean;
  weight: Weight;
  purpose: string;
  missToAvoid: string;
  targetX: number | null;
  targetY: number | null;
}

export interface Call extends CallDetails {
  id: string;
  situationId: string;
  order: number;
}

/** The unit of storage. Each call's `order` equals its index in `calls`. */
export interface SituationRecord {
  situation: Situation;
  stones: Stone[];
  calls: Call[];
}

export type RecordsById = Record<string, SituationRecord>;

export interface Settings {
  noticeAcknowledged: boolean;
  lastOpenedSituationId: string | null;
  boardOrientation: BoardOrientation;
  skillLevel: SkillLevel;
  language: LanguageSetting;
}

export const DEFAULT_SETTINGS: Settings = {
  noticeAcknowledged: false,
  lastOpenedSituationId: null,
  boardOrientation: 'skipView',
  skillLevel: 'competitive',
  language: 'system',
};
