import { asc, desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { Type, type Static, type TArray, type TObject, type TSchema, type TUnsafe } from 'typebox';
import { Value } from 'typebox/value';
import { createFieldError } from './api-error.js';
import { commonMessages } from './messages.js';
import { Nullable, Uuid } from './schemas.js';
import { findUnstorableText } from './text.js';

/** Spread these properties into a route's querystring schema. */
export const PageQuery = {
  cursor: Type.Optional(Type.String({ maxLength: 2000 })),
  limit: Type.Integer({ minimum: 1, maximum: 100, default: 20 }),
};
export interface PageQuery {
  cursor?: string;
  limit: number;
}

export function Page<Item extends TSchema>(
  item: Item,
): TObject<{ items: TArray<Item>; nextCursor: TUnsafe<string | null> }> {
  return Type.Object({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });
}
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** A cursor is client input: `schema` must bound every value that reaches a query. */
export function decodeCursor<Schema extends TSchema>(
  schema: Schema,
  cursor: string,
): Static<Schema> {
  let position: unknown;
  try {
    position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw createFieldError('cursor', commonMessages.invalidCursor);
  }
  if (!Value.Check(schema, position) || findUnstorableText(position)) {
    throw createFieldError('cursor', commonMessages.invalidCursor);
  }
  return position;
}

/** Builds a page from the rows of a query with `LIMIT limit + 1`. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastItem)) : null };
}

const KeysetPosition = Type.Tuple([Type.Integer({ minimum: 0, maximum: Date.UTC(9999, 0) }), Uuid]);
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function decodePosition(cursor: string): [timestamp: string, id: string] {
  const [epochMs, id] = decodeCursor(KeysetPosition, cursor);
  return [new Date(epochMs).toISOString(), id];
}

/** The LIMIT of a prepared statement that reads a page. */
export const ROW_LIMIT_PLACEHOLDER = sql.placeholder('rowLimit');

export interface Keyset {
  orderBy: SQL[];
  after(cursor: string | undefined): SQL | undefined;
  /** For a prepared statement: `after`, with the placeholders that `toPlaceholderValues` fills. */
  afterPlaceholder: SQL;
  toPlaceholderValues(query: PageQuery): Record<string, unknown>;
  toPage<Row>(rows: Row[], limit: number, getKey: (row: Row) => [Date, string]): Page<Row>;
}

/** Pages by `(timestamp, id)`. The timestamp column must be timestamptz(3), a Date's precision. */
export function createKeyset(
  timestampColumn: AnyColumn,
  idColumn: AnyColumn,
  direction: 'asc' | 'desc' = 'desc',
): Keyset {
  const sort = direction === 'asc' ? asc : desc;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  const isAfter = (timestamp: unknown, id: unknown): SQL =>
    sql`(${timestampColumn}, ${idColumn}) ${operator} (${timestamp}, ${id})`;
  const startPosition = [direction === 'asc' ? '-infinity' : 'infinity', NIL_UUID];
  return {
    orderBy: [sort(timestampColumn), sort(idColumn)],
    after: (cursor) => (cursor ? isAfter(...decodePosition(cursor)) : undefined),
    afterPlaceholder: isAfter(sql.placeholder('afterTimestamp'), sql.placeholder('afterId')),
    toPlaceholderValues({ cursor, limit }) {
      const [afterTimestamp, afterId] = cursor ? decodePosition(cursor) : startPosition;
      return { afterTimestamp, afterId, rowLimit: limit + 1 };
    },
    toPage: (rows, limit, getKey) =>
      buildPage(rows, limit, (row) => {
        const [timestamp, id] = getKey(row);
        return [timestamp.getTime(), id];
      }),
  };
}
