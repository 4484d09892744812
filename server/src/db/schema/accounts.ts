import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { removeZeroWidthJoiners } from '../like.js';

export const accountRole = pgEnum('account_role', ['user', 'advocate']);
export const accountLanguage = pgEnum('account_language', ['en', 'hi']);

export const accounts = pgTable(
  'accounts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull().unique(),
    name: text('name').notNull(),
    passwordHash: text('password_hash').notNull(),
    role: accountRole('role').notNull(),
    isEditor: boolean('is_editor').notNull().default(false),
    deletionRequested: boolean('deletion_requested').notNull().default(false),
    suspended: boolean('suspended').notNull().default(false),
    language: accountLanguage('language').notNull().default('en'),
    mailNotifications: boolean('mail_notifications').notNull().default(true),
    /** The version of the privacy notice accepted at `createdAt`. */
    consentVersion: text('consent_version'),
    createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    index('accounts_name_index').using(
      'gin',
      sql`${removeZeroWidthJoiners(table.name)} gin_trgm_ops`,
    ),
    index('accounts_suspended_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.suspended}`),
  ],
);

export type AccountRow = typeof accounts.$inferSelect;
