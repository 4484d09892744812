import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { FastifyInstance } from 'fastify';

/** Runs an operator command on the app's database. Rejects unless the exit code is 0. */
export function runCommand(app: FastifyInstance, ...commandArguments: string[]) {
  const env = { ...process.env, DATABASE_URL: app.config.databaseUrl };
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', ...commandArguments],
    { env },
  );
}
