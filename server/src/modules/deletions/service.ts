import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { deletionRequests } from '../../db/schema/deletions.js';
import { advocateProfiles, type ProfileDecision } from '../../db/schema/profiles.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page } from '../../lib/pagination.js';
import { getAccountDirectoryKey, type Storage } from '../../lib/storage.js';
import { recordAuditEntry } from '../audit/service.js';
import { endAllSessions } from '../auth/sessions.js';
import { eraseAuthorNames } from '../blogs/author-names.js';
import type { Mail } from '../mail/mailer.js';
import { cancelQueuedMail } from '../mail/queue.js';
import { hideProfile } from '../profiles/queries.js';
import { assertImpartialEditor } from './impartiality.js';
import { erasureMail, messages } from './messages.js';
import { buildReportCounts, lockReports, recordErasedReports } from './reports.js';
import type { DeletionQueueItem, DeletionQueueQuery, DeletionRequest } from './schemas.js';

/** Ends all sessions and hides the profile. An editor erases the data later. */
export async function requestDeletion(db: Database, caller: Caller): Promise<DeletionRequest> {
  const accountId = caller.id;
  return db.transaction(async (tx) => {
    await tx.update(accounts).set({ deletionRequested: true }).where(eq(accounts.id, accountId));
    await hideProfile(tx, accountId);
    await endAllSessions(tx, accountId);
    await cancelQueuedMail(tx, accountId);
    await tx.insert(deletionRequests).values({ accountId }).onConflictDoNothing();
    return getOnlyRow(
      await tx.select().from(deletionRequests).where(eq(deletionRequests.accountId, accountId)),
    );
  });
}

function isVerificationRevoked(decisions: ProfileDecision[]): boolean {
  const lastChange = decisions.find(({ action }) => action === 'approve' || action === 'revoke');
  return lastChange?.action === 'revoke';
}

/** The open queue is ordered oldest first; any other listing newest first. */
export async function listDeletionRequests(
  db: Database,
  editor: Caller,
  { status, cursor, limit }: DeletionQueueQuery,
): Promise<Page<DeletionQueueItem>> {
  const keyset = createKeyset(
    deletionRequests.createdAt,
    deletionRequests.id,
    status === 'open' ? 'asc' : 'desc',
  );
  const { name, email, role, suspended } = accounts;
  const rows = await db
    .select({
      ...getTableColumns(deletionRequests),
      account: { name, email, role, suspended },
      decisions: advocateProfiles.decisions,
      ...buildReportCounts(db, editor, deletionRequests.accountId),
    })
    .from(deletionRequests)
    .leftJoin(accounts, eq(accounts.id, deletionRequests.accountId))
    .leftJoin(advocateProfiles, eq(advocateProfiles.accountId, deletionRequests.accountId))
    .where(and(status && eq(deletionRequests.status, status), keyset.after(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  const items = rows.map(({ decisions, ...row }) => ({
    ...row,
    verificationRevoked: isVerificationRevoked(decisions ?? []),
  }));
  return keyset.toPage(items, limit, (item) => [item.createdAt, item.id]);
}

/** Erases the account's rows, through ON DELETE CASCADE, its files and its bylines. */
async function eraseAccount(
  tx: Transaction,
  storage: Storage,
  editor: Caller,
  accountId: string,
): Promise<AccountRow> {
  await assertImpartialEditor(tx, editor, accountId);
  await lockReports(tx, accountId);
  await recordErasedReports(tx, editor, accountId);
  await eraseAuthorNames(tx, accountId);
  const account = getOnlyRow(
    await tx.delete(accounts).where(eq(accounts.id, accountId)).returning(),
  );
  // Before the commit: after a crash the request is still open, and no file is orphaned.
  await storage.remove(getAccountDirectoryKey(accountId));
  return account;
}

function createConfirmationMail({ email, language }: AccountRow): Mail {
  const { subject, body } = erasureMail;
  return { id: randomUUID(), recipient: email, subject: subject[language], body: body[language] };
}

/** Idempotent. Only the call that erases the account returns a `confirmationMail` to send. */
export async function completeDeletion(
  db: Database,
  storage: Storage,
  editor: Caller,
  id: string,
): Promise<{ deletionRequest: DeletionRequest; confirmationMail?: Mail }> {
  return db.transaction(async (tx) => {
    const [request] = await tx
      .select()
      .from(deletionRequests)
      .where(eq(deletionRequests.id, id))
      .for('update');
    if (!request) throw new ApiError(404, 'not_found', messages.notFound);
    if (request.status === 'done') return { deletionRequest: request };

    await recordAuditEntry(tx, { editorId: editor.id, action: 'deletion.complete', targetId: id });
    const account = request.accountId
      ? await eraseAccount(tx, storage, editor, request.accountId)
      : undefined;
    const deletionRequest = getOnlyRow(
      await tx
        .update(deletionRequests)
        .set({ status: 'done', completedAt: sql`now()` })
        .where(eq(deletionRequests.id, id))
        .returning(),
    );
    const confirmationMail = account?.mailNotifications
      ? createConfirmationMail(account)
      : undefined;
    return { deletionRequest, confirmationMail };
  });
}
