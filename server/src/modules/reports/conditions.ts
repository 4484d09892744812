import { and, eq, ne, or, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { reports } from '../../db/schema/reports.js';
import { contactRequests } from '../../db/schema/requests.js';
import type { Caller } from '../../lib/caller.js';

// Every expression here needs `reports` joined with `contactRequests`.

export const reportedAccountId = sql`
  case ${reports.reporterSide}
    when 'user' then ${contactRequests.advocateId} else ${contactRequests.userId}
  end`;

export function hasParty(accountId: string | AnyColumn): SQL | undefined {
  return or(eq(contactRequests.userId, accountId), eq(contactRequests.advocateId, accountId));
}

/** Excludes the requests in which `editor` is the user or the advocate. */
export function excludeOwnRequests(editor: Caller): SQL | undefined {
  return and(ne(contactRequests.userId, editor.id), ne(contactRequests.advocateId, editor.id));
}
