import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { setEditorFlag } from '../../modules/accounts/editors.js';

export const command = new Command('revoke-editor')
  .description('Remove the editor flag from an account')
  .argument('<email>')
  .action(async (email: string) => {
    await withDatabase((db) => setEditorFlag(db, email, false));
    console.log(`${email} is no longer an editor.`);
  });
