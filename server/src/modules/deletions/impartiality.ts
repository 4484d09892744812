import { and, eq, not, notExists } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { contactRequests } from '../../db/schema/requests.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { hasParty } from '../reports/conditions.js';
import { messages } from './messages.js';

/** Lists the editors who can sign in and share no request with `accountId`. */
function listImpartialEditors(db: Executor, accountId: string): Promise<{ id: string }[]> {
  const sharedRequests = db
    .select({ id: contactRequests.id })
    .from(contactRequests)
    .where(and(hasParty(accountId), hasParty(accounts.id)));
  return db
    .select({ id: accounts.id })
    .from(accounts)
    .where(
      and(eq(accounts.isEditor, true), not(accounts.deletionRequested), notExists(sharedRequests)),
    );
}

/**
 * Erasure would remove a report that `accountId` made about `editor`. Any shared request refuses
 * it, so that the refusal reveals no report. With no impartial editor, any editor may erase.
 */
export async function assertImpartialEditor(
  db: Executor,
  editor: Caller,
  accountId: string,
): Promise<void> {
  const impartialEditors = await listImpartialEditors(db, accountId);
  if (impartialEditors.length > 0 && !impartialEditors.some(({ id }) => id === editor.id)) {
    throw new ApiError(409, 'shared_request', messages.sharedRequest);
  }
}
