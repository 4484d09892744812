import { AxiosError } from 'axios';
import { t } from 'i18next';

interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
  resourceId?: string;
}

/** A failed API call. `message` is written for the user, in the current language. */
export class ApiError extends Error {
  /** The server's error code, or `timeout`, `unreachable` or `unexpected`. */
  readonly code: string;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly fieldErrors: Record<string, string>;
  /** With `idempotency_key_reused`, the id that the first attempt created. */
  readonly resourceId?: string;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.resourceId = body.resourceId;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createTimeoutError(): ApiError {
  return new ApiError(null, { code: 'timeout', message: t('common.timeoutError') });
}

export function convertAxiosError({ code, response }: AxiosError): ApiError {
  if (response) {
    // A proxy's error page has no error body of ours.
    const body = isErrorBody(response.data)
      ? response.data
      : { code: 'unexpected', message: t('common.unexpectedError') };
    return new ApiError(response.status, body);
  }
  return code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT
    ? createTimeoutError()
    : new ApiError(null, { code: 'unreachable', message: t('common.offline') });
}

/** Returns the text to show for any failure. Only an ApiError's message is written for users. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.unexpectedError');
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
