import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts } from '../../db/schema/accounts.js';
import { deletionRequests } from '../../db/schema/deletions.js';
import { advocateProfiles } from '../../db/schema/profiles.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { getAccountDirectoryKey, type Storage } from '../../lib/storage.js';
import { recordAuditEntry } from '../audit/service.js';
import { endAllSessions } from '../auth/sessions.js';
import { eraseAuthorNames } from '../blogs/author-names.js';
import { cancelQueuedMail } from '../mail/queue.js';
import { messages } from './messages.js';
import type { DeletionQueueItem, DeletionQueueQuery, DeletionRequest } from './schemas.js';

/** Ends all sessions and hides the profile. An editor erases the data later. */
export async function requestDeletion(db: Database, caller: Caller): Promise<DeletionRequest> {
  const accountId = caller.id;
  return db.transaction(async (tx) => {
    await tx.update(accounts).set({ deletionRequested: true }).where(eq(accounts.id, accountId));
    await tx
      .update(advocateProfiles)
      .set({ visible: false })
      .where(eq(advocateProfiles.accountId, accountId));
    await endAllSessions(tx, accountId);
    await cancelQueuedMail(tx, accountId);
    await tx.insert(deletionRequests).values({ accountId }).onConflictDoNothing();
    return getOnlyRow(
      await tx.select().from(deletionRequests).where(eq(deletionRequests.accountId, accountId)),
    );
  });
}

/** The open queue is ordered oldest first; any other listing newest first. */
export async function listDeletionRequests(
  db: Database,
  { status, cursor, limit }: DeletionQueueQuery,
): Promise<Page<DeletionQueueItem>> {
  const keyset = createKeyset(
    deletionRequests.createdAt,
    deletionRequests.id,
    status === 'open' ? 'asc' : 'desc',
  );
  const rows = await db
    .select({
      ...getTableColumns(deletionRequests),
      account: { name: accounts.name, email: accounts.email, role: accounts.role },
    })
    .from(deletionRequests)
    .leftJoin(accounts, eq(accounts.id, deletionRequests.accountId))
    .where(and(status && eq(deletionRequests.status, status), keyset.after(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Erases the account's rows, through ON DELETE CASCADE, its files and its bylines. Idempotent. */
export async function completeDeletion(
  db: Database,
  storage: Storage,
  editor: Caller,
  id: string,
): Promise<DeletionRequest> {
  return db.transaction(async (tx) => {
    const [request] = await tx
      .select()
      .from(deletionRequests)
      .where(eq(deletionRequests.id, id))
      .for('update');
    if (!request) throw new ApiError(404, 'not_found', messages.notFound);
    if (request.status === 'done') return request;

    await recordAuditEntry(tx, { editorId: editor.id, action: 'deletion.complete', targetId: id });
    if (request.accountId) {
      await eraseAuthorNames(tx, request.accountId);
      await tx.delete(accounts).where(eq(accounts.id, request.accountId));
      // Before the commit: after a crash the request is still open, and no file is orphaned.
      await storage.remove(getAccountDirectoryKey(request.accountId));
    }
    return getOnlyRow(
      await tx
        .update(deletionRequests)
        .set({ status: 'done', completedAt: sql`now()` })
        .where(eq(deletionRequests.id, id))
        .returning(),
    );
  });
}
