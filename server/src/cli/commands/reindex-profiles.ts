import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { reindexProfiles } from '../../modules/profiles/reindex.js';

export const command = new Command('reindex-profiles')
  .description('Rebuild search terms after a change to the city list or the spelling rules')
  .action(async () => {
    console.log(`Reindexed ${await withDatabase(reindexProfiles)} profiles.`);
  });
