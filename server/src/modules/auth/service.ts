import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { accounts } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import type { Language } from '../../lib/language.js';
import { normalizeLine } from '../../lib/text.js';
import { messages } from './messages.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { LoginBody, RegisterBody, Session } from './schemas.js';
import { createSession } from './sessions.js';

export async function registerAccount(
  db: Database,
  input: RegisterBody,
  language: Language,
): Promise<Session> {
  const email = normalizeLine(input.email).toLowerCase();
  const passwordHash = await hashPassword(input.password);
  return db.transaction(async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values({ email, name: normalizeLine(input.name), role: input.role, passwordHash, language })
      .onConflictDoNothing()
      .returning();
    if (!account)
      throw new ApiError(409, 'email_taken', messages.emailTaken, { email: messages.emailTaken });
    return { token: await createSession(tx, account.id), account };
  });
}

export async function logIn(db: Database, input: LoginBody): Promise<Session> {
  const email = normalizeLine(input.email).toLowerCase();
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  if (
    !account ||
    account.deletionRequested ||
    !(await verifyPassword(account.passwordHash, input.password))
  ) {
    throw new ApiError(401, 'bad_credentials', messages.badCredentials);
  }
  return { token: await createSession(db, account.id), account };
}
