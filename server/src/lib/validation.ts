import { Ajv, type ErrorObject, type Options } from 'ajv';
import ajvFormats from 'ajv-formats';
import type { Static, TSchema } from 'typebox';
import { ApiError } from './api-error.js';
import { FIELD_LABELS } from './field-labels.js';
import type { LocalizedText } from './language.js';
import { limitMessages, validationMessages } from './messages.js';
import { findUnstorableText } from './text.js';

/** Trims `value` and applies defaults, in place, and returns the refusal if it is invalid. */
type Validator = (value: unknown) => ApiError | undefined;

interface InputSchema {
  format?: string;
  maxLength?: number;
  items?: InputSchema;
  properties?: Record<string, InputSchema>;
}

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

/** The message labels the first field's error, so that it can be shown apart from that field. */
export function createValidationError(fieldErrors: Record<string, LocalizedText>): ApiError {
  const [message = validationMessages.invalidRequest] = Object.entries(fieldErrors).flatMap(
    ([path, error]) => {
      const label = FIELD_LABELS[path.replace(/\..*/, '')];
      return label ? { en: `${label.en}: ${error.en}`, hi: `${label.hi}: ${error.hi}` } : [];
    },
  );
  return new ApiError(400, 'validation_failed', message, fieldErrors);
}

function collectFieldErrors(errors: ErrorObject[]): Record<string, LocalizedText> {
  const fieldErrors: Record<string, LocalizedText> = {};
  for (const error of errors.slice(0, MAX_REPORTED_ERRORS)) {
    fieldErrors[getFieldName(error)] ??= getFieldMessage(error);
  }
  return fieldErrors;
}

/** Trims, in place, each string that has a length limit, except passwords. */
function trimStrings(schema: InputSchema, value: unknown): void {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    const childSchema = schema.items ?? schema.properties?.[key];
    if (!childSchema || childSchema.format === 'password') continue;
    if (typeof child === 'string' && childSchema.maxLength) Reflect.set(value, key, child.trim());
    else trimStrings(childSchema, child);
  }
}

export function compileValidator(schema: object, source: keyof typeof ajvBySource): Validator {
  const validate = ajvBySource[source].compile(schema);
  return (value) => {
    trimStrings(schema, value);
    // Ajv coerces "1e999" to Infinity without checking its range. The second pass refuses it.
    const isValid = validate(value) && (source === 'json' || validate(value));
    if (!isValid) return createValidationError(collectFieldErrors(validate.errors ?? []));
    const invalidPath = findUnstorableText(value);
    return (
      invalidPath &&
      createValidationError({ [invalidPath.join('.')]: validationMessages.invalidCharacter })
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
