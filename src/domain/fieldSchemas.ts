// Forms and the loader share these schemas, so a value that a form accepts
// always loads.
import Joi from 'joi';
import {
  INTEGER_RANGES,
  MAX_TEXT_LENGTHS,
  type IntegerFieldName,
  type TextFieldName,
} from './limits';

export type TextFieldError = 'empty' | 'tooLong';

function createRequiredTextSchema(fieldName: TextFieldName): Joi.StringSchema {
  return Joi.string().max(MAX_TEXT_LENGTHS[fieldName]).pattern(/\S/);
}

function createOptionalTextSchema(fieldName: TextFieldName): Joi.StringSchema {
  return Joi.string().max(MAX_TEXT_LENGTHS[fieldName]).allow('');
}

function createIntegerSchema(fieldName: IntegerFieldName): Joi.NumberSchema {
  const {min, max} = INTEGER_RANGES[fieldName];
  return Joi.number().integer().min(min).max(max);
}

export const TEXT_SCHEMAS: Record<TextFieldName, Joi.StringSchema> = {
  title: createRequiredTextSchema('title'),
  objective: createOptionalTextSchema('objective'),
  opponent: createOptionalTextSchema('opponent'),
  iceNote: createOptionalTextSchema('iceNote'),
  purpose: createRequiredTextSchema('purpose'),
  missToAvoid: createOptionalTextSchema('missToAvoid'),
};

export const INTEGER_SCHEMAS: Record<IntegerFieldName, Joi.NumberSchema> = {
  endNumber: createIntegerSchema('endNumber'),
  ownScore: createIntegerSchema('ownScore'),
  oppScore: createIntegerSchema('oppScore'),
  nextStoneNumber: createIntegerSchema('nextStoneNumber'),
};

export function validateText(
  fieldName: TextFieldName,
  text: string,
): TextFieldError | null {
  const {error} = TEXT_SCHEMAS[fieldName].validate(text);
  if (!error) {
    return null;
  }
  return error.details[0].type === 'string.max' ? 'tooLong' : 'empty';
}

/** Returns null when `text` is not an integer within the field's range. */
export function parseInteger(
  fieldName: IntegerFieldName,
  text: string,
): number | null {
  const result = INTEGER_SCHEMAS[fieldName].validate(text);
  return result.error ? null : result.value;
}

/**
 * Accepts a decimal comma, and the minus sign or dash that a keyboard
 * substitutes for a hyphen. Returns null when `text` is not a number.
 */
export function parseCoordinate(text: string): number | null {
  const normalizedText = text.replace(/[-−–]\s*/, '-').replace(',', '.');
  const result = Joi.number().unsafe().validate(normalizedText);
  return result.error ? null : result.value;
}
