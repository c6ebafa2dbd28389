import {applyDoublesSetup, type DoublesSetup} from './doublesSetup';
import {MAX_TEXT_LENGTHS} from './limits';
import {
  SCHEMA_VERSION,
  SITUATION_DEFAULTS,
  type RecordsById,
  type SituationDetails,
  type SituationRecord,
  type StoneColor,
} from './types';

const DUPLICATE_TITLE_SUFFIX = ' (alt)';

/** The impure inputs of a new record, supplied by the caller. */
export interface CreationContext {
  createId: () => string;
  timestamp: string;
}

export interface NewSituationFields extends Partial<SituationDetails> {
  title: string;
  opponent: string;
  ownColor: StoneColor;
  /** Omitted for a four-player game. */
  doublesSetup?: DoublesSetup;
}

export function createSituation(
  {doublesSetup, ...details}: NewSituationFields,
  {createId, timestamp}: CreationContext,
): SituationRecord {
  const record: SituationRecord = {
    situation: {
      id: createId(),
      objective: '',
      endNumber: 1,
      ownScore: 0,
      oppScore: 0,
      hammer: 'unknown',
      iceNote: '',
      ...SITUATION_DEFAULTS,
      ...details,
      duplicatedFromId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
      schemaVersion: SCHEMA_VERSION,
    },
    stones: [],
    calls: [],
  };
  return doublesSetup
    ? applyDoublesSetup(record, doublesSetup, createId)
    : record;
}

function createDuplicateTitle(sourceTitle: string): string {
  const maxLength = MAX_TEXT_LENGTHS.title - DUPLICATE_TITLE_SUFFIX.length;
  // A trailing high surrogate is the first half of a truncated character.
  const truncatedTitle = sourceTitle
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '');
  return truncatedTitle.trimEnd() + DUPLICATE_TITLE_SUFFIX;
}

export function duplicateSituation(
  source: SituationRecord,
  {createId, timestamp}: CreationContext,
  situationId: string = createId(),
): SituationRecord {
  return {
    situation: {
      ...source.situation,
      id: situationId,
      title: createDuplicateTitle(source.situation.title),
      duplicatedFromId: source.situation.id,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    stones: source.stones.map(stone => ({
      ...stone,
      id: createId(),
      situationId,
    })),
    calls: source.calls.map(call => ({...call, id: createId(), situationId})),
  };
}

/** Returns `record` itself when `changes` equal its current values. */
export function updateDetails(
  record: SituationRecord,
  changes: Partial<SituationDetails>,
): SituationRecord {
  const fieldNames = Object.keys(changes) as (keyof SituationDetails)[];
  const hasChanges = fieldNames.some(
    name => changes[name] !== record.situation[name],
  );
  return hasChanges
    ? {...record, situation: {...record.situation, ...changes}}
    : record;
}

export function removeSourceLink(record: SituationRecord): SituationRecord {
  return {...record, situation: {...record.situation, duplicatedFromId: null}};
}

/** Returns `record` itself when it has no source or its source is another record of `book`. */
export function repairSourceLink(
  record: SituationRecord,
  book: RecordsById,
): SituationRecord {
  const {id, duplicatedFromId} = record.situation;
  const isDangling =
    duplicatedFromId !== null &&
    (duplicatedFromId === id || !(duplicatedFromId in book));
  return isDangling ? removeSourceLink(record) : record;
}

export function compareByCreationTime(
  first: SituationRecord,
  second: SituationRecord,
): number {
  return compareTimestamps(
    first.situation.createdAt,
    second.situation.createdAt,
  );
}

/** ISO timestamps in UTC sort as strings. */
export function compareTimestamps(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
