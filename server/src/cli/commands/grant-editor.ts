import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { setEditorFlag } from '../../modules/accounts/editors.js';

export const command = new Command('grant-editor')
  .description('Set the editor flag on a registered account')
  .argument('<email>')
  .action(async (email: string) => {
    await withDatabase((db) => setEditorFlag(db, email, true));
    console.log(`${email} is now an editor.`);
  });
