import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { getOnlyRow } from '../../src/db/rows.js';
import { accounts, type AccountRow } from '../../src/db/schema/accounts.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { createSession } from '../../src/modules/auth/sessions.js';

export interface TestAccount extends AccountRow {
  token: string;
  headers: { authorization: string };
}

export const TEST_PASSWORD = 'monsoon-ledger-42';
const passwordHash = await hashPassword(TEST_PASSWORD);

/** Creates a signed-in account with the role `user`, unless `overrides` says otherwise. */
export async function createAccount(
  app: FastifyInstance,
  overrides: Partial<AccountRow> = {},
): Promise<TestAccount> {
  const account = getOnlyRow(
    await app.db
      .insert(accounts)
      .values({
        email: `${randomUUID()}@example.test`,
        name: 'Asha Verma',
        role: 'user',
        passwordHash,
        ...overrides,
      })
      .returning(),
  );
  const token = await createSession(app.db, account.id);
  return { ...account, token, headers: { authorization: `Bearer ${token}` } };
}

export function createEditor(app: FastifyInstance): Promise<TestAccount> {
  return createAccount(app, { name: 'Esha Nair', isEditor: true });
}
