import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { recordAuditEntry } from '../audit/service.js';
import { getAccountByEmail } from './service.js';

/** For the operator's commands only: no route changes the editor flag. */
export async function setEditorFlag(db: Database, email: string, isEditor: boolean): Promise<void> {
  await db.transaction(async (tx) => {
    const account = await getAccountByEmail(tx, email);
    if (account.isEditor === isEditor) return;

    await tx.update(accounts).set({ isEditor }).where(eq(accounts.id, account.id));
    const action = isEditor ? 'editor.grant' : 'editor.revoke';
    await recordAuditEntry(tx, { editorId: null, action, targetId: account.id });
  });
}
