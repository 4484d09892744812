import type { FastifyError } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { isForeignKeyViolation } from '../db/errors.js';
import { ApiError } from '../lib/api-error.js';
import type { Language } from '../lib/language.js';
import { commonMessages } from '../lib/messages.js';
import type { ErrorResponse } from '../lib/schemas.js';

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isForeignKeyViolation(error))
    return new ApiError(409, 'conflict', commonMessages.noLongerExists);
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError(413, 'body_too_large', commonMessages.bodyTooLarge);
  if (statusCode === 429) return new ApiError(429, 'rate_limited', commonMessages.tooManyRequests);
  if (statusCode < 500)
    return new ApiError(statusCode, 'bad_request', commonMessages.unreadableRequest);
  return new ApiError(500, 'internal_error', commonMessages.internalError);
}

function toResponseBody(error: ApiError, language: Language): ErrorResponse {
  const fieldErrors =
    error.fieldErrors &&
    Object.fromEntries(
      Object.entries(error.fieldErrors).map(([field, text]) => [field, text[language]]),
    );
  return { code: error.code, message: error.localizedMessage[language], fieldErrors };
}

export const errorsPlugin = fastifyPlugin(async (fastify) => {
  fastify.setErrorHandler<FastifyError>((error, request, reply) => {
    const apiError = toApiError(error);
    if (apiError.status >= 500) request.log.error({ err: error }, 'Request failed');
    return reply.code(apiError.status).send(toResponseBody(apiError, request.language));
  });

  fastify.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', commonMessages.notFound);
  });
});
