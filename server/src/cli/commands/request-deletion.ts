import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { getAccountByEmail } from '../../modules/accounts/service.js';
import { requestDeletion } from '../../modules/deletions/service.js';

export const command = new Command('request-deletion')
  .description("Request an account's deletion on its owner's behalf")
  .argument('<email>')
  .action(async (email: string) => {
    await withDatabase(async (db) => requestDeletion(db, await getAccountByEmail(db, email)));
    console.log(`${email} is signed out and in the editors' deletion queue.`);
  });
