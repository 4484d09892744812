import { fork } from 'node:child_process';
import path from 'node:path';
import pLimit from 'p-limit';
import { ActParseError } from './errors.js';
import {
  MAX_CONCURRENT_PARSES,
  MAX_QUEUED_PARSES,
  PARSE_MEMORY_LIMIT_MB,
  PARSE_TIMEOUT_MS,
} from './limits.js';
import { errorMessages } from './messages.js';
import type { ParserReply, ParserRequest } from './parser-process.js';
import type { ParseActInput, ParsedAct } from './schemas.js';

export interface ParseLimits {
  timeoutMs?: number;
  memoryLimitMb?: number;
}

const EXTENSION = path.extname(import.meta.filename);
const ENTRY_PATH = path.join(import.meta.dirname, `parser-process${EXTENSION}`);
const LOADER_ARGUMENTS = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

const limitConcurrency = pLimit(MAX_CONCURRENT_PARSES);

function runParserProcess(request: ParserRequest, timeoutMs: number): Promise<ParserReply> {
  return new Promise((resolve, reject) => {
    const child = fork(ENTRY_PATH, {
      cwd: import.meta.dirname,
      // The process reads untrusted files, so it gets none of the server's settings.
      env: {},
      execArgv: LOADER_ARGUMENTS,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      timeout: timeoutMs,
    });
    child.once('message', (reply: ParserReply) => {
      resolve(reply);
      child.kill();
    });
    child.on('error', reject);
    child.once('exit', (exitCode, signal) => {
      if (child.killed) reject(new ActParseError('parse_timeout', errorMessages.parseTimeout));
      else if (signal === 'SIGKILL' || signal === 'SIGABRT')
        reject(new ActParseError('parse_out_of_memory', errorMessages.parseOutOfMemory));
      else reject(new Error(`Parser process ended with exit code ${exitCode}, signal ${signal}`));
    });
    child.send(request);
  });
}

/** Runs `parseAct` in a child process, so that no file can stall or exhaust the server. */
export async function parseActIsolated(
  input: ParseActInput,
  { timeoutMs = PARSE_TIMEOUT_MS, memoryLimitMb = PARSE_MEMORY_LIMIT_MB }: ParseLimits = {},
): Promise<ParsedAct> {
  if (
    limitConcurrency.activeCount + limitConcurrency.pendingCount >=
    MAX_CONCURRENT_PARSES + MAX_QUEUED_PARSES
  ) {
    throw new ActParseError('parser_busy', errorMessages.parserBusy);
  }
  const reply = await limitConcurrency(() => runParserProcess({ input, memoryLimitMb }, timeoutMs));
  if ('act' in reply) return reply.act;
  throw new ActParseError(reply.code, reply.localizedMessage);
}
