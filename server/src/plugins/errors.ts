import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { isForeignKeyViolation, isTransientDatabaseError } from '../db/errors.js';
import { ApiError, createUnavailableError } from '../lib/api-error.js';
import { parseLanguage, type Language } from '../lib/language.js';
import { commonMessages } from '../lib/messages.js';
import type { ErrorResponse } from '../lib/schemas.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isForeignKeyViolation(error)) {
    return new ApiError(409, 'conflict', commonMessages.noLongerExists);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError(413, 'body_too_large', commonMessages.bodyTooLarge);
  if (statusCode === 429) return new ApiError(429, 'rate_limited', commonMessages.tooManyRequests);
  if (statusCode < 500) {
    return new ApiError(statusCode, 'bad_request', commonMessages.unreadableRequest);
  }
  if (isTransientDatabaseError(error)) return createUnavailableError();
  if (DISK_FULL_CODES.includes(error.code)) {
    return new ApiError(507, 'storage_full', commonMessages.storageFull);
  }
  return new ApiError(500, 'internal_error', commonMessages.internalError);
}

function toResponseBody(error: ApiError, language: Language): ErrorResponse {
  const fieldErrors =
    error.fieldErrors &&
    Object.fromEntries(
      Object.entries(error.fieldErrors).map(([field, text]) => [field, text[language]]),
    );
  const { code, resourceId } = error;
  return { code, message: error.localizedMessage[language], resourceId, fieldErrors };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error);
  const isUnexpected = apiError.status >= 500 && !(error instanceof ApiError);
  if (isUnexpected) request.log.error({ err: error }, 'Request failed');
  if (apiError.retryAfterSeconds) reply.header('retry-after', apiError.retryAfterSeconds);

  // A file route may have set its own headers before it failed.
  reply.removeHeader('content-disposition').removeHeader('etag');
  reply.header('cache-control', 'no-store').type('application/json');
  reply
    .code(apiError.status)
    .send(toResponseBody(apiError, parseLanguage(request.headers['accept-language'])));
}

export const errorsPlugin = fastifyPlugin(async (fastify) => {
  fastify.setErrorHandler(sendError);
  fastify.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', commonMessages.notFound);
  });
});
