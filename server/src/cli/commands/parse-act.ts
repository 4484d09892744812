import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Command } from 'commander';
import { parseAct } from '../../modules/act-parsing/parse-act.js';

async function printAct(file: string): Promise<void> {
  const act = await parseAct({ bytes: await readFile(file), fileName: path.basename(file) });
  const warnings = act.warnings.map(({ code, sectionNumber, message }) => ({
    code,
    sectionNumber,
    message,
  }));
  console.log(JSON.stringify({ ...act, warnings }, null, 2));
}

export const command = new Command('parse-act')
  .description('Print an act as JSON, without storing it')
  .argument('<file>', 'PDF, Akoma Ntoso XML, CSV, JSON or plain text')
  .action(printAct);
