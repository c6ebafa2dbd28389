import {v5 as deriveId} from 'uuid';
import {duplicateSituation} from 'domain/situation';
import type {RecordsById, SituationRecord} from 'domain/types';
import {getCreationContext} from '../creationContext';

/** Changing this would make a file that was already imported add its copies again. */
const COPY_ID_NAMESPACE = '6f1d3b0e-8c47-4a52-9e1b-5c2a7d90f3e4';

const NON_CONTENT_KEYS = [
  'id',
  'situationId',
  'duplicatedFromId',
  'createdAt',
  'updatedAt',
];

/** Canonical JSON of a record without its ids, links and timestamps. */
function serializeContent(record: SituationRecord): string {
  const keys = Object.keys({
    ...record,
    ...record.situation,
    ...record.stones[0],
    ...record.calls[0],
  });
  return JSON.stringify(
    record,
    keys.filter(key => !NON_CONTENT_KEYS.includes(key)).sort(),
  );
}

/** The record to add for an imported `record`, or null when the book already has it. Never reuses an id. */
export function resolveImportedRecord(
  record: SituationRecord,
  book: RecordsById,
  unreadableIds: ReadonlySet<string>,
): SituationRecord | null {
  const {id} = record.situation;
  if (!book[id] && !unreadableIds.has(id)) {
    return record;
  }
  const content = serializeContent(record);
  if (book[id] && serializeContent(book[id]) === content) {
    return null;
  }

  let copyId = id;
  do {
    copyId = deriveId(copyId + content, COPY_ID_NAMESPACE);
  } while (unreadableIds.has(copyId));
  return book[copyId]
    ? null
    : duplicateSituation(record, getCreationContext(), copyId);
}
