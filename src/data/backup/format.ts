import Joi from 'joi';

export const BACKUP_FORMAT = 'skipbook';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES: number = MAX_BACKUP_MEGABYTES * 1_000_000;

/** More valid records than this do not fit in MAX_BACKUP_BYTES. */
const MAX_RECORD_COUNT = 100_000;

export type BackupError =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'damaged'
  | 'unrelated'
  | 'newerVersion';

interface Envelope {
  format: string;
  formatVersion: number;
  records?: unknown;
}

const envelopeSchema = Joi.object<Envelope>({
  format: Joi.valid(BACKUP_FORMAT).required(),
  formatVersion: Joi.number().integer().min(1).required(),
}).unknown();

/** Returns the file's records, which are not yet validated. */
export function parseBackup(
  text: string,
): {entries: unknown[]} | {error: BackupError} {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  if (json === '') {
    return {error: 'empty'};
  }

  let data: unknown;
  try {
    data = JSON.parse(json);
  } catch {
    return {error: json.startsWith('{') ? 'damaged' : 'unrelated'};
  }

  const result = envelopeSchema.validate(data, {convert: false});
  if (result.error) {
    return {error: 'unrelated'};
  }
  const {formatVersion, records} = result.value;
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    return {error: 'newerVersion'};
  }
  return Array.isArray(records) && records.length <= MAX_RECORD_COUNT
    ? {entries: records}
    : {error: 'damaged'};
}
