import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import { suspensionMessages } from './messages.js';

/** The routes through which an account reaches another person. */
const RESTRICTED_ROUTES = [
  'POST /requests',
  'POST /requests/:id/messages',
  'POST /inbox/:id/accept',
  'POST /inbox/:id/decline',
  'PUT /me/profile/visibility',
];

export function assertAllowedWhileSuspended(route: string, grievanceContact: string): void {
  if (RESTRICTED_ROUTES.includes(route)) {
    throw new ApiError(403, 'account_suspended', suspensionMessages.suspended(grievanceContact));
  }
}

export async function isSuspended(db: Executor, accountId: string): Promise<boolean> {
  return (await db.$count(accounts, and(eq(accounts.id, accountId), accounts.suspended))) > 0;
}
