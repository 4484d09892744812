import type { LocalizedText } from './language.js';

/** A refusal that the error handler sends to the client in the request's language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly localizedMessage: LocalizedText,
    readonly fieldErrors?: Record<string, LocalizedText>,
  ) {
    super(localizedMessage.en);
    this.name = 'ApiError';
  }
}

export function createFieldError(field: string, message: LocalizedText): ApiError {
  return new ApiError(400, 'validation_failed', message, { [field]: message });
}
