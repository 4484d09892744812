import { index, pgEnum, pgTable, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts.js';

export const bookmarkKind = pgEnum('bookmark_kind', ['section', 'blog']);

export const bookmarks = pgTable(
  'bookmarks',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    kind: bookmarkKind('kind').notNull(),
    // The id of a section or a blog, by `kind`. Reads join it and skip a target that is not published.
    targetId: uuid('target_id').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('bookmarks_target_index').on(table.accountId, table.kind, table.targetId),
    index('bookmarks_created_at_index').on(table.accountId, table.createdAt, table.id),
  ],
);
