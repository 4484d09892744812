import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getOnlyRow } from '../../db/rows.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { parseEmail } from '../../lib/contact-details.js';
import { getAccount } from '../accounts/service.js';
import { enqueueMail, enqueueResetMail } from '../mail/queue.js';
import { messages, passwordChangedMail } from './messages.js';
import { assertUncommonPassword, hashPassword, verifyPassword } from './passwords.js';
import { consumeResetCode, revokeResetCode, verifyResetCode } from './reset-codes.js';
import type { ChangePasswordBody, ResetPasswordBody } from './schemas.js';
import { endAllSessions, endOtherSessions } from './sessions.js';
import { recordSuccessfulAttempt, throttleAttempt, throttleCredentialChange } from './throttles.js';

function createInvalidCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', messages.invalidCode, { code: messages.invalidCode });
}

/** Not 401, which would make the app sign the user out. */
function createWrongPasswordError(): ApiError {
  return new ApiError(403, 'wrong_password', messages.wrongPassword, {
    currentPassword: messages.wrongPassword,
  });
}

async function storePasswordHash(
  tx: Transaction,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  const account = getOnlyRow(
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId)).returning(),
  );
  await enqueueMail(tx, account, passwordChangedMail);
}

export async function requestPasswordReset(
  db: Database,
  typedEmail: string,
  address: string,
): Promise<void> {
  const email = parseEmail(typedEmail, 'email');
  // One commit for known and unknown emails alike, so that both take the same time.
  await db.transaction(async (tx) => {
    await throttleAttempt(tx, 'resetMail', { email, address });
    await enqueueResetMail(tx, email);
  });
}

export async function resetPassword(
  db: Database,
  input: ResetPasswordBody,
  address: string,
): Promise<void> {
  const attempt = { email: parseEmail(input.email, 'email'), address };
  await assertUncommonPassword('password', input.password);
  await throttleAttempt(db, 'resetCode', attempt);
  const resetCode = await verifyResetCode(db, attempt.email, input.code);
  if (!resetCode) throw createInvalidCodeError();

  const passwordHash = await hashPassword(input.password);
  await db.transaction(async (tx) => {
    await storePasswordHash(tx, resetCode.accountId, passwordHash);
    if (!(await consumeResetCode(tx, resetCode))) throw createInvalidCodeError();
    await endAllSessions(tx, resetCode.accountId);
    await recordSuccessfulAttempt(tx, resetCode.accountId, attempt);
  });
}

async function assertCurrentPassword(
  db: Database,
  caller: Caller,
  password: string,
  address: string,
): Promise<AccountRow> {
  await throttleAttempt(db, 'password', { email: caller.email, address });
  const account = await getAccount(db, caller);
  if (!(await verifyPassword(account.passwordHash, password))) throw createWrongPasswordError();
  return account;
}

export async function checkPassword(
  db: Database,
  caller: Caller,
  password: string,
  address: string,
): Promise<void> {
  await assertCurrentPassword(db, caller, password, address);
  await recordSuccessfulAttempt(db, caller.id, { email: caller.email, address });
}

/** Checks the current `password`. The caller clears that attempt with `recordSuccessfulAttempt`. */
export async function authorizeCredentialChange(
  db: Database,
  caller: Caller,
  password: string,
  address: string,
): Promise<AccountRow> {
  const account = await assertCurrentPassword(db, caller, password, address);
  await throttleCredentialChange(db, account.id);
  return account;
}

/** Locks the account's row. Throws if its password has changed since `account` was read. */
export async function lockUnchangedAccount(tx: Transaction, account: AccountRow): Promise<void> {
  const [lockedAccount] = await tx
    .select({ passwordHash: accounts.passwordHash })
    .from(accounts)
    .where(eq(accounts.id, account.id))
    .for('no key update');
  if (lockedAccount?.passwordHash !== account.passwordHash) throw createWrongPasswordError();
}

export async function changePassword(
  db: Database,
  caller: Caller,
  input: ChangePasswordBody,
  { address, sessionTokenHash }: { address: string; sessionTokenHash: string },
): Promise<void> {
  const account = await authorizeCredentialChange(db, caller, input.currentPassword, address);
  await assertUncommonPassword('newPassword', input.newPassword);

  const passwordHash = await hashPassword(input.newPassword);
  await db.transaction(async (tx) => {
    await lockUnchangedAccount(tx, account);
    await storePasswordHash(tx, caller.id, passwordHash);
    await revokeResetCode(tx, caller.id);
    await endOtherSessions(tx, caller.id, sessionTokenHash);
    await recordSuccessfulAttempt(tx, caller.id, { email: caller.email, address });
  });
}
