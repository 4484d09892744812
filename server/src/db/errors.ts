import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';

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
