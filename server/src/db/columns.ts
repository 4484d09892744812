import { customType } from 'drizzle-orm/pg-core';

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The largest value of PostgreSQL's `integer` type. */
export const MAX_INTEGER = 2 ** 31 - 1;
