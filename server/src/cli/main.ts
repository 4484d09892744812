import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { Command } from 'commander';
import { reportFatalError } from '../lib/fatal-error.js';

const COMMANDS_DIRECTORY = new URL('commands/', import.meta.url);

/** Loads only the named command, or all of them, for the help text, if `commandName` is unknown. */
async function loadCommands(commandName: string | undefined): Promise<Command[]> {
  const fileNames = await readdir(COMMANDS_DIRECTORY);
  const match = fileNames.find((fileName) => parse(fileName).name === commandName);
  return Promise.all(
    (match ? [match] : fileNames).map(async (fileName) => {
      const url = new URL(fileName, COMMANDS_DIRECTORY);
      const { command } = (await import(url.href)) as { command: Command };
      return command;
    }),
  );
}

const program = new Command('pairvi').description('Operator commands for the Pairvi server');
for (const command of await loadCommands(process.argv[2])) program.addCommand(command);

// npm runs scripts in server/, but file arguments are relative to the caller's directory.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await program.parseAsync();
} catch (error) {
  reportFatalError(error);
}
