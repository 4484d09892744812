import { and, count, eq, not, type Subquery } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts } from '../../db/schema/accounts.js';
import { deletionRequests } from '../../db/schema/deletions.js';
import { advocateProfiles } from '../../db/schema/profiles.js';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import type { Caller } from '../../lib/caller.js';
import { excludeOwnRequests } from '../reports/conditions.js';
import { MAX_QUEUE_COUNT, type EditorSummary } from './schemas.js';

interface QueueQuery {
  limit(rowCount: number): { as(alias: string): Subquery };
}

async function countQueue(db: Database, query: QueueQuery): Promise<number> {
  const cappedQueue = query.limit(MAX_QUEUE_COUNT).as('capped_queue');
  return getOnlyRow(await db.select({ rowCount: count() }).from(cappedQueue)).rowCount;
}

export async function getEditorSummary(db: Database, editor: Caller): Promise<EditorSummary> {
  // Each order makes the planner start from the queue's index, and not scan the joined table.
  const pendingProfiles = db
    .select({ id: accounts.id })
    .from(advocateProfiles)
    .innerJoin(accounts, eq(accounts.id, advocateProfiles.accountId))
    .where(and(eq(advocateProfiles.status, 'pending'), not(accounts.deletionRequested)))
    .orderBy(advocateProfiles.submittedAt);
  const openReports = db
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(contactRequests, eq(contactRequests.id, reports.requestId))
    .where(and(eq(reports.status, 'open'), excludeOwnRequests(editor)))
    .orderBy(reports.createdAt);
  const openDeletions = db
    .select({ id: deletionRequests.id })
    .from(deletionRequests)
    .where(eq(deletionRequests.status, 'open'));
  return {
    pendingProfiles: await countQueue(db, pendingProfiles),
    openReports: await countQueue(db, openReports),
    openDeletions: await countQueue(db, openDeletions),
  };
}
