import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { getAccountByEmail } from '../../modules/accounts/service.js';
import { endAllSessions, endSessionsOfAllAccounts } from '../../modules/auth/sessions.js';

export const command = new Command('end-sessions')
  .description('Sign an account out on all devices')
  .argument('[email]')
  .option('--all', 'sign out every account')
  .action(async (email: string | undefined, { all }: { all?: boolean }) => {
    if (Boolean(email) === Boolean(all)) throw new Error('Give either an email or --all.');
    await withDatabase(async (db) => {
      if (email) await endAllSessions(db, (await getAccountByEmail(db, email)).id);
      else await endSessionsOfAllAccounts(db);
    });
    console.log(`Signed out ${email ?? 'every account'}.`);
  });
