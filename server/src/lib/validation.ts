import { Ajv, type ErrorObject, type Options } from 'ajv';
import ajvFormats from 'ajv-formats';
import type { Static, TSchema } from 'typebox';
import { ApiError, createFieldError } from './api-error.js';
import type { LocalizedText } from './language.js';
import { limitMessages, validationMessages } from './messages.js';
import { findUnstorableText } from './text.js';

/** Applies defaults to `value` in place and returns the refusal, if it is invalid. */
type Validator = (value: unknown) => ApiError | undefined;

const MAX_REPORTED_ERRORS = 20;

function createAjv(options: Options): Ajv {
  return ajvFormats.default(
    new Ajv({ allErrors: true, useDefaults: true, strict: false, strictNumbers: true, ...options }),
  );
}

const ajvBySource = {
  // JSON has types of its own: coercion would turn null into "" and "false" into false.
  json: createAjv({ removeAdditional: 'all' }),
  text: createAjv({ removeAdditional: 'all', coerceTypes: 'array' }),
  headers: createAjv({ coerceTypes: true }),
};

/** Returns a dotted path such as `sections.3.heading`. An error in a list item names the list. */
function getFieldName({ instancePath, keyword, params }: ErrorObject): string {
  const path = keyword === 'required' ? `${instancePath}/${params.missingProperty}` : instancePath;
  return (
    path
      .replace(/\/\d+$/, '')
      .slice(1)
      .replaceAll('/', '.') || 'body'
  );
}

function getFieldMessage({ keyword, params }: ErrorObject): LocalizedText {
  if (keyword === 'required') return validationMessages.required;
  if (keyword === 'enum') return validationMessages.notAnOption;
  return limitMessages[keyword]?.(Number(params.limit)) ?? validationMessages.invalid;
}

function createValidationError(errors: ErrorObject[]): ApiError {
  const fieldErrors: Record<string, LocalizedText> = {};
  for (const error of errors.slice(0, MAX_REPORTED_ERRORS)) {
    fieldErrors[getFieldName(error)] ??= getFieldMessage(error);
  }
  const message = validationMessages.checkFields(Object.keys(fieldErrors).join(', '));
  return new ApiError(400, 'validation_failed', message, fieldErrors);
}

export function compileValidator(schema: object, source: keyof typeof ajvBySource): Validator {
  const validate = ajvBySource[source].compile(schema);
  return (value) => {
    // Ajv coerces "1e999" to Infinity without checking its range. The second pass refuses it.
    const isValid = validate(value) && (source === 'json' || validate(value));
    if (!isValid) return createValidationError(validate.errors ?? []);
    const invalidPath = findUnstorableText(value);
    return (
      invalidPath && createFieldError(invalidPath.join('.'), validationMessages.invalidCharacter)
    );
  };
}

/** Validates the text fields of a multipart body, coercing numbers and booleans. */
export function parseFields<Schema extends TSchema>(
  schema: Schema,
  fields: Record<string, unknown>,
): Static<Schema> {
  const values = { ...fields };
  const error = compileValidator(schema, 'text')(values);
  if (error) throw error;
  return values as Static<Schema>;
}
