import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
// Connection failure, exhausted resources, shutdown or cancellation, serialization failure, deadlock.
const TRANSIENT_SQL_STATE = /^(08(?!P)|53|57|40001|40P01)/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EAI_AGAIN',
  'ENOTFOUND',
];

/** Returns the driver's error. Drizzle's wrapper has the query's parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = getDatabaseError(error);
  return cause?.code === UNIQUE_VIOLATION && cause.constraint === constraintName;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION;
}

/** Whether PostgreSQL is unreachable or busy, so that the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  const { code = '', syscall, message } = cause as NodeJS.ErrnoException;
  if (cause instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(code);
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}
