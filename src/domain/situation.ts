import {MAX_TEXT_LENGTHS} from './limits';
import {
  SCHEMA_VERSION,
  type SituationDetails,
  type SituationRecord,
} from './types';

const DUPLICATE_TITLE_SUFFIX = ' (alt)';

/** The impure inputs of a new record, supplied by the caller. */
export interface CreationContext {
  createId: () => string;
  timestamp: string;
}

export type NewSituationFields = Pick<
  SituationDetails,
  'title' | 'opponent' | 'ownColor'
>;

export function createSituation(
  fields: NewSituationFields,
  {createId, timestamp}: CreationContext,
): SituationRecord {
  return {
    situation: {
      id: createId(),
      ...fields,
      objective: '',
      endNumber: 1,
      ownScore: 0,
      oppScore: 0,
      hammer: 'unknown',
      iceNote: '',
      duplicatedFromId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
      schemaVersion: SCHEMA_VERSION,
    },
    stones: [],
    calls: [],
  };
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
): SituationRecord {
  const situationId = createId();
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
