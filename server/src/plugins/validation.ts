import { Ajv, type ErrorObject, type Options } from 'ajv';
import ajvFormats from 'ajv-formats';
import fastifyPlugin from 'fastify-plugin';
import { ApiError, createFieldError } from '../lib/api-error.js';
import type { LocalizedText } from '../lib/language.js';
import { limitMessages, validationMessages } from '../lib/messages.js';
import { findUnstorableText } from '../lib/text.js';

const MAX_REPORTED_ERRORS = 20;

function createAjv(options: Options): Ajv {
  return ajvFormats.default(
    new Ajv({ allErrors: true, useDefaults: true, strict: false, ...options }),
  );
}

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

export const validationPlugin = fastifyPlugin(async (fastify) => {
  // JSON has types of its own: coercion would turn null into "" and "false" into false.
  const bodyAjv = createAjv({ removeAdditional: 'all', strictNumbers: true });
  const urlAjv = createAjv({ coerceTypes: 'array' });

  fastify.setValidatorCompiler(({ schema, httpPart }) => {
    const validate = (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema);
    return (value: unknown) => {
      if (!validate(value)) return { error: createValidationError(validate.errors ?? []) };
      const invalidPath = findUnstorableText(value);
      if (!invalidPath) return true;
      return {
        error: createFieldError(invalidPath.join('.'), validationMessages.invalidCharacter),
      };
    };
  });

  // HTTP clients send a JSON content type with body-less POSTs, which Fastify's parser refuses.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
});
