import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts.js';
import { reportReason, reportStatus } from './reports.js';

export const AUDIT_ACTIONS = [
  'profile.approve',
  'profile.reject',
  'profile.revoke',
  'profile.reopen',
  'deletion.complete',
  'report.resolve',
  'report.reopen',
  'report.erase',
  'account.suspend',
  'account.reinstate',
  'blog.create',
  'blog.update',
  'blog.publish',
  'blog.unpublish',
  'blog.delete',
  'form.create',
  'form.update',
  'form.publish',
  'form.unpublish',
  'form.delete',
  'act.create',
  'act.update',
  'act.publish',
  'act.unpublish',
  'act.delete',
  'act.import',
  'mappings.import',
  'mappings.delete',
  'editor.grant',
  'editor.revoke',
] as const;

/** What an update did, beyond editing fields. A part is a section or a schedule. */
export const AUDIT_DETAILS = [
  'part_added',
  'part_deleted',
  'edition_discarded',
  'file_replaced',
] as const;

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    editorId: uuid('editor_id').references(() => accounts.id, { onDelete: 'set null' }),
    action: text('action', { enum: AUDIT_ACTIONS }).notNull(),
    detail: text('detail', { enum: AUDIT_DETAILS }),
    targetId: text('target_id'),
    targetTitle: text('target_title'),
    reportReason: reportReason('report_reason'),
    reportStatus: reportStatus('report_status'),
    createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [index().on(table.createdAt, table.id), index().on(table.editorId)],
);
