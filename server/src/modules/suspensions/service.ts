import { and, eq, not } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { createKeyset, type Page, type PageQuery } from '../../lib/pagination.js';
import { recordAuditEntry } from '../audit/service.js';
import { enqueueNotification } from '../mail/queue.js';
import { hideProfile } from '../profiles/queries.js';
import { createSuspensionMail, reinstatementMail, suspensionMessages } from './messages.js';
import type { SuspendedAccount } from './schemas.js';

const keyset = createKeyset(accounts.createdAt, accounts.id);

/** Changes nothing if the account is already suspended. */
export async function suspendAccount(
  tx: Transaction,
  editor: Caller,
  accountId: string,
  grievanceContact: string,
): Promise<void> {
  const { rowCount } = await tx
    .update(accounts)
    .set({ suspended: true })
    .where(and(eq(accounts.id, accountId), not(accounts.suspended)));
  if (!rowCount) return;

  await hideProfile(tx, accountId);
  await recordAuditEntry(tx, {
    editorId: editor.id,
    action: 'account.suspend',
    targetId: accountId,
  });
  await enqueueNotification(tx, accountId, createSuspensionMail(grievanceContact));
}

/** Idempotent. A profile stays hidden until its advocate makes it visible. */
export async function liftSuspension(
  db: Database,
  editor: Caller,
  accountId: string,
): Promise<void> {
  if (accountId === editor.id) {
    throw new ApiError(403, 'own_suspension', suspensionMessages.ownSuspension);
  }
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(accounts)
      .set({ suspended: false })
      .where(and(eq(accounts.id, accountId), accounts.suspended));
    if (!rowCount) return;

    await recordAuditEntry(tx, {
      editorId: editor.id,
      action: 'account.reinstate',
      targetId: accountId,
    });
    await enqueueNotification(tx, accountId, reinstatementMail);
  });
}

export async function listSuspendedAccounts(
  db: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<SuspendedAccount>> {
  const { id, name, email, role, createdAt } = accounts;
  const rows = await db
    .select({ id, name, email, role, createdAt })
    .from(accounts)
    .where(and(accounts.suspended, keyset.after(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
