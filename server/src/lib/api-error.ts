import type { LocalizedText } from './language.js';
import { commonMessages } from './messages.js';

const UNAVAILABLE_RETRY_SECONDS = 2;

/** A refusal that the error handler sends to the client in the request's language. */
export class ApiError extends Error {
  retryAfterSeconds?: number;
  resourceId?: string;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly localizedMessage: LocalizedText,
    readonly fieldErrors?: Record<string, LocalizedText>,
  ) {
    super(localizedMessage.en);
    this.name = 'ApiError';
  }

  withRetryAfter(seconds: number): this {
    this.retryAfterSeconds = seconds;
    return this;
  }

  withResourceId(resourceId: string): this {
    this.resourceId = resourceId;
    return this;
  }
}

export function createFieldError(field: string, message: LocalizedText): ApiError {
  return new ApiError(400, 'validation_failed', message, { [field]: message });
}

export function createUnavailableError(): ApiError {
  return new ApiError(503, 'unavailable', commonMessages.unavailable).withRetryAfter(
    UNAVAILABLE_RETRY_SECONDS,
  );
}
