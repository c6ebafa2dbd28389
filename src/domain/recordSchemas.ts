import Joi from 'joi';
import {INTEGER_SCHEMAS, TEXT_SCHEMAS} from './fieldSchemas';
import {isEndComplete} from './game';
import {ICE_RANGES, MAX_CALL_COUNT, MAX_STONES_PER_COLOR} from './limits';
import {EPSILON_METERS, MAX_STONE_X, MAX_STONE_Y, MIN_STONE_Y} from './sheet';
import {countStones} from './stones';
import {
  BOARD_ORIENTATIONS,
  DEFAULT_SETTINGS,
  DISCIPLINES,
  HAMMERS,
  LANGUAGE_SETTINGS,
  SCHEDULED_END_COUNTS,
  SCHEMA_VERSION,
  SITUATION_DEFAULTS,
  SKILL_LEVELS,
  STONE_COLORS,
  TURNS,
  WEIGHTS,
  type Call,
  type Settings,
  type Situation,
  type SituationRecord,
  type Stone,
} from './types';

// Ids become filenames, so the pattern admits no path character or uppercase.
export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  convert: false,
  presence: 'required',
  // A field added by a later release is kept, so that it is not lost on an edit.
  allowUnknown: true,
};

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;

/** Converts to UTC, which sorts as a string. Joi's isoDate would accept February 30. */
const validateTimestamp: Joi.CustomValidator<string> = (timestamp, helpers) => {
  const date = timestamp.slice(0, 10);
  const isValid =
    TIMESTAMP_PATTERN.test(timestamp) &&
    !Number.isNaN(Date.parse(timestamp)) &&
    new Date(date).toISOString().startsWith(date);
  return isValid
    ? new Date(timestamp).toISOString()
    : helpers.error('string.isoDate');
};

const validateRecordInvariants: Joi.CustomValidator<SituationRecord> = (
  record,
  helpers,
) => {
  const {situation, stones, calls} = record;
  const children = [...stones, ...calls];
  const isConsistent =
    !isEndComplete(situation, 0) &&
    new Set(children.map(child => child.id)).size === children.length &&
    children.every(child => child.situationId === situation.id) &&
    STONE_COLORS.every(
      color => countStones(stones, color) <= MAX_STONES_PER_COLOR,
    ) &&
    calls.every((call, index) => call.order === index) &&
    calls.every(call => (call.targetX === null) === (call.targetY === null));
  return isConsistent ? record : helpers.error('any.invalid');
};

function addDefault(
  schema: Joi.Schema,
  defaultValue: Joi.BasicType,
): Joi.Schema {
  return schema.optional().default(defaultValue);
}

function createIceSchema(fieldName: keyof typeof ICE_RANGES): Joi.Schema {
  const {min, max} = ICE_RANGES[fieldName];
  return addDefault(
    Joi.number().min(min).max(max),
    SITUATION_DEFAULTS[fieldName],
  );
}

const idSchema = Joi.string().pattern(UUID_PATTERN);
const timestampSchema = Joi.string().custom(validateTimestamp);
const colorSchema = Joi.valid(...STONE_COLORS);
const xSchema = Joi.number()
  .min(-MAX_STONE_X - EPSILON_METERS)
  .max(MAX_STONE_X + EPSILON_METERS);
const ySchema = Joi.number()
  .min(MIN_STONE_Y - EPSILON_METERS)
  .max(MAX_STONE_Y + EPSILON_METERS);

const situationSchema = Joi.object<Situation>({
  id: idSchema,
  title: TEXT_SCHEMAS.title,
  objective: TEXT_SCHEMAS.objective,
  opponent: TEXT_SCHEMAS.opponent,
  endNumber: INTEGER_SCHEMAS.endNumber,
  ownScore: INTEGER_SCHEMAS.ownScore,
  oppScore: INTEGER_SCHEMAS.oppScore,
  ownColor: colorSchema,
  hammer: Joi.valid(...HAMMERS),
  iceNote: TEXT_SCHEMAS.iceNote,
  duplicatedFromId: idSchema.allow(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  schemaVersion: Joi.valid(SCHEMA_VERSION),
  discipline: addDefault(
    Joi.valid(...DISCIPLINES),
    SITUATION_DEFAULTS.discipline,
  ),
  scheduledEndCount: addDefault(
    Joi.valid(...SCHEDULED_END_COUNTS),
    SITUATION_DEFAULTS.scheduledEndCount,
  ),
  nextStoneNumber: addDefault(
    INTEGER_SCHEMAS.nextStoneNumber.allow(null),
    SITUATION_DEFAULTS.nextStoneNumber,
  ),
  drawTimeSeconds: createIceSchema('drawTimeSeconds'),
  curlMeters: createIceSchema('curlMeters'),
});

// validateRecordInvariants checks each `situationId` and `order`.
const stoneSchema = Joi.object<Stone>({
  id: idSchema,
  color: colorSchema,
  x: xSchema,
  y: ySchema,
  candidate: Joi.boolean(),
});

const callSchema = Joi.object<Call>({
  id: idSchema,
  thrower: colorSchema,
  turn: Joi.valid(...TURNS),
  isLeftHanded: addDefault(Joi.boolean(), false),
  weight: Joi.valid(...WEIGHTS),
  purpose: TEXT_SCHEMAS.purpose,
  missToAvoid: TEXT_SCHEMAS.missToAvoid,
  targetX: xSchema.allow(null),
  targetY: ySchema.allow(null),
});

const recordSchema = Joi.object<SituationRecord>({
  situation: situationSchema,
  stones: Joi.array().items(stoneSchema.optional()),
  calls: Joi.array().max(MAX_CALL_COUNT).items(callSchema.optional()),
}).custom(validateRecordInvariants);

const settingsSchema = Joi.object<Settings>({
  noticeAcknowledged: Joi.boolean(),
  lastOpenedSituationId: idSchema.allow(null),
  boardOrientation: addDefault(
    Joi.valid(...BOARD_ORIENTATIONS),
    DEFAULT_SETTINGS.boardOrientation,
  ),
  language: addDefault(
    Joi.valid(...LANGUAGE_SETTINGS),
    DEFAULT_SETTINGS.language,
  ),
  skillLevel: addDefault(
    Joi.valid(...SKILL_LEVELS),
    DEFAULT_SETTINGS.skillLevel,
  ),
});

/** Returns null when `data` is not a valid record. */
export function validateRecord(data: unknown): SituationRecord | null {
  const result = recordSchema.validate(data, VALIDATION_OPTIONS);
  // The store traverses any record that is not frozen, which is slow for a whole book.
  return result.error ? null : Object.freeze(result.value);
}

/** Returns null when `data` is not a valid settings object. */
export function validateSettings(data: unknown): Settings | null {
  const result = settingsSchema.validate(data, VALIDATION_OPTIONS);
  return result.error ? null : result.value;
}

export function hasNewerSchemaVersion(data: unknown): boolean {
  const record = data as {situation?: {schemaVersion?: unknown}} | null;
  const schemaVersion = record?.situation?.schemaVersion;
  return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}
