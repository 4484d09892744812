import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { isUniqueViolation } from '../../db/errors.js';
import { accounts, type AccountRow } from '../../db/schema/accounts.js';
import { ApiError, createFieldError } from '../../lib/api-error.js';
import type { Caller } from '../../lib/caller.js';
import { parseEmail } from '../../lib/contact-details.js';
import { authorizeCredentialChange, lockUnchangedAccount } from '../auth/password-service.js';
import { revokeResetCode } from '../auth/reset-codes.js';
import { endOtherSessions } from '../auth/sessions.js';
import { deleteKnownAddresses, recordSuccessfulAttempt } from '../auth/throttles.js';
import { enqueueMail } from '../mail/queue.js';
import { emailChangedMail, messages } from './messages.js';
import type { ChangeEmailBody } from './schemas.js';

/** Notifies the old email, because an attacker who knows the password can also change it. */
export async function changeEmail(
  db: Database,
  caller: Caller,
  input: ChangeEmailBody,
  { address, sessionTokenHash }: { address: string; sessionTokenHash: string },
): Promise<AccountRow> {
  const email = parseEmail(input.email, 'email');
  if (email === caller.email) throw createFieldError('email', messages.sameEmail);
  const account = await authorizeCredentialChange(db, caller, input.currentPassword, address);

  try {
    await db.transaction(async (tx) => {
      await lockUnchangedAccount(tx, account);
      await tx.update(accounts).set({ email }).where(eq(accounts.id, account.id));
      await enqueueMail(tx, account, emailChangedMail, account.email);
      await revokeResetCode(tx, account.id);
      await endOtherSessions(tx, account.id, sessionTokenHash);
      await deleteKnownAddresses(tx, account.id);
      await recordSuccessfulAttempt(tx, account.id, { email, address });
    });
  } catch (error) {
    if (!isUniqueViolation(error, 'accounts_email_unique')) throw error;
    throw new ApiError(409, 'email_taken', messages.emailTaken, { email: messages.emailTaken });
  }
  return { ...account, email };
}
