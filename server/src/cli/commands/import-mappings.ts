import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Command } from 'commander';
import { withDatabase } from '../../db/client.js';
import { importMappings } from '../../modules/mappings/service.js';

export const command = new Command('import-mappings')
  .description('store section mappings between a repealed code and its replacement')
  .argument('<file>', 'CSV with old_act, old_section, new_act, new_section and new_subsection')
  .action(async (path: string) => {
    const source = { bytes: await readFile(path), fileName: basename(path) };
    const { tables } = await withDatabase((db) => importMappings(db, null, source));
    for (const { oldAct, newAct, rowCount, replacedRowCount } of tables) {
      const replacement = replacedRowCount === null ? '' : `, replacing ${replacedRowCount}`;
      console.log(`${oldAct.title} to ${newAct.title}: ${rowCount} mappings${replacement}`);
    }
  });
