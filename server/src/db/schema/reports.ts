import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { contactRequests, requestSide } from './requests.js';

export const OPEN_REPORT_INDEX = 'reports_open_index';

export const reportReason = pgEnum('report_reason', [
  'harassment',
  'fraud',
  'impersonation',
  'spam',
  'other',
]);
export const reportStatus = pgEnum('report_status', ['open', 'upheld', 'dismissed']);

export const reports = pgTable(
  'reports',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    requestId: uuid('request_id')
      .notNull()
      .references(() => contactRequests.id, { onDelete: 'cascade' }),
    reporterSide: requestSide('reporter_side').notNull(),
    reason: reportReason('reason').notNull(),
    details: text('details'),
    // Editors may read the conversation up to this sequence number and no further.
    lastSequence: integer('last_sequence').notNull(),
    status: reportStatus('status').notNull().default('open'),
    createdAt: timestamp('created_at', { withTimezone: true, precision: 3 }).notNull().defaultNow(),
  },
  (table) => [
    index('reports_request_index').on(table.requestId),
    index('reports_queue_index').on(table.status, table.createdAt, table.id),
    uniqueIndex(OPEN_REPORT_INDEX)
      .on(table.requestId, table.reporterSide)
      .where(sql`${table.status} = 'open'`),
  ],
);
