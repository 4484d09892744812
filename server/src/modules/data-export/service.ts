import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { auditEntries } from '../../db/schema/audit.js';
import { sessions } from '../../db/schema/auth.js';
import { bookmarks } from '../../db/schema/bookmarks.js';
import type { Caller } from '../../lib/caller.js';
import { getAccount } from '../accounts/service.js';
import { findProfile } from '../profiles/queries.js';
import { toProfile } from '../profiles/responses.js';
import { exportRequestData } from '../requests/export.js';
import type { DataExport } from './schemas.js';

/** The response schema selects the exported columns, which leaves out password and token hashes. */
export async function exportAccountData(db: Database, caller: Caller): Promise<DataExport> {
  const profile = await findProfile(db, caller.id);
  return {
    exportedAt: new Date(),
    account: await getAccount(db, caller),
    sessions: await db.select().from(sessions).where(eq(sessions.accountId, caller.id)),
    profile: profile ? toProfile(profile) : null,
    profileDecisions: profile?.decisions ?? [],
    bookmarks: await db.select().from(bookmarks).where(eq(bookmarks.accountId, caller.id)),
    ...(await exportRequestData(db, caller.id)),
    editorActions: await db.select().from(auditEntries).where(eq(auditEntries.editorId, caller.id)),
  };
}
