import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { prepareOnce } from '../../db/prepared.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { createFieldError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { parseEmail } from '../../lib/contact-details.js';
import { normalizeLine } from '../../lib/text.js';
import { messages } from './messages.js';
import type { UpdateAccountBody } from './schemas.js';

/** Recorded as consent at registration. Raise it when the app's privacy notice changes. */
export const PRIVACY_NOTICE_VERSION = '2';

export function parseAccountName(input: string): string {
  const name = normalizeLine(input);
  if (!/\p{Letter}/u.test(name)) throw createFieldError('name', messages.nameRequired);
  return name;
}

const getAccountQuery = prepareOnce((db) =>
  db
    .select()
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder('id')))
    .prepare('get_account'),
);

export async function getAccount(db: Executor, caller: Caller): Promise<AccountRow> {
  return getOnlyRow(await getAccountQuery(db).execute({ id: caller.id }));
}

export async function updateAccount(
  db: Executor,
  caller: Caller,
  input: UpdateAccountBody,
): Promise<AccountRow> {
  if (Object.keys(input).length === 0) return getAccount(db, caller);
  const { language, mailNotifications } = input;
  const name = input.name === undefined ? undefined : parseAccountName(input.name);
  return getOnlyRow(
    await db
      .update(accounts)
      .set({ name, language, mailNotifications })
      .where(eq(accounts.id, caller.id))
      .returning(),
  );
}

/** For the operator's commands only: its error reveals whether the account exists. */
export async function getAccountByEmail(db: Executor, email: string): Promise<AccountRow> {
  const [account] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.email, parseEmail(email, 'email')));
  if (!account)
    throw new Error(`No account has the email "${email}". Accounts are registered in the app.`);
  return account;
}
