import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import { suspensionMessages } from './messages.js';
import { RESTRICTED_ROUTES } from './restricted-route-list.js';

export function assertAllowedWhileSuspended(route: string, grievanceContact: string): void {
  if (RESTRICTED_ROUTES.includes(route)) {
    throw new ApiError(403, 'account_suspended', suspensionMessages.suspended(grievanceContact));
  }
}

export async function isSuspended(db: Executor, accountId: string): Promise<boolean> {
  return (await db.$count(accounts, and(eq(accounts.id, accountId), accounts.suspended))) > 0;
}
