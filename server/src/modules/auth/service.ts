import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import { parseEmail } from '../../lib/contact-details.js';
import type { Language } from '../../lib/language.js';
import { parseAccountName, PRIVACY_NOTICE_VERSION } from '../accounts/service.js';
import { messages } from './messages.js';
import { assertUncommonPassword, hashPassword, verifyPassword } from './passwords.js';
import type { LoginBody, RegisterBody, Session } from './schemas.js';
import { createSession } from './sessions.js';
import { recordSuccessfulAttempt, throttleAttempt } from './throttles.js';

function createBadCredentialsError(message = messages.badCredentials): ApiError {
  return new ApiError(401, 'bad_credentials', message);
}

async function startSession(
  tx: Transaction,
  account: AccountRow,
  address: string,
): Promise<Session> {
  await recordSuccessfulAttempt(tx, account.id, { email: account.email, address });
  return { token: await createSession(tx, account.id), account };
}

export async function registerAccount(
  db: Database,
  input: RegisterBody,
  { address, language }: { address: string; language: Language },
): Promise<Session> {
  const name = parseAccountName(input.name);
  const email = parseEmail(input.email, 'email');
  await assertUncommonPassword('password', input.password);
  const passwordHash = await hashPassword(input.password);

  return db.transaction(async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values({
        name,
        email,
        passwordHash,
        role: input.role,
        language,
        consentVersion: PRIVACY_NOTICE_VERSION,
      })
      .onConflictDoNothing({ target: accounts.email })
      .returning();
    if (!account) {
      throw new ApiError(409, 'email_taken', messages.emailTaken, { email: messages.emailTaken });
    }
    return startSession(tx, account, address);
  });
}

export async function logIn(db: Database, input: LoginBody, address: string): Promise<Session> {
  const email = parseEmail(input.email, 'email');
  await throttleAttempt(db, 'password', { email, address });
  const hasEmail = eq(accounts.email, email);
  const [account] = await db.select().from(accounts).where(hasEmail);
  const isCorrect = await verifyPassword(account?.passwordHash, input.password);
  if (!account || !isCorrect) throw createBadCredentialsError();

  return db.transaction(async (tx) => {
    // A password change or deletion request made during verification must not miss this session.
    const [unchangedAccount] = await tx
      .select()
      .from(accounts)
      .where(and(hasEmail, eq(accounts.passwordHash, account.passwordHash)))
      .for('share');
    if (!unchangedAccount) throw createBadCredentialsError();
    if (unchangedAccount.deletionRequested)
      throw createBadCredentialsError(messages.deletionPending);
    return startSession(tx, unchangedAccount, address);
  });
}
