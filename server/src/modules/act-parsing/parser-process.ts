// Entry point of the child process that `parseActIsolated` starts for one file.
import { Worker } from 'node:worker_threads';
import type { LocalizedText } from '../../lib/language.js';
import { ActParseError, type ActParseErrorCode } from './errors.js';
import { parseAct } from './parse-act.js';
import type { ParseActInput, ParsedAct } from './schemas.js';

export interface ParserRequest {
  input: ParseActInput;
  memoryLimitMb: number;
}

export type ParserReply =
  { act: ParsedAct } | { code: ActParseErrorCode; localizedMessage: LocalizedText };

// V8's heap limit does not count the buffers that a compressed PDF stream inflates into, and
// parsing blocks this thread, so a second thread watches the resident size.
const MEMORY_WATCHDOG_SOURCE = `
  import('node:worker_threads').then(({ workerData: maxBytes }) => {
    setInterval(() => {
      if (process.memoryUsage.rss() > maxBytes) process.kill(process.pid, 'SIGKILL');
    }, 20);
  });
`;

async function createReply({ input, memoryLimitMb }: ParserRequest): Promise<ParserReply> {
  new Worker(MEMORY_WATCHDOG_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: memoryLimitMb * 2 ** 20,
  });
  try {
    return { act: await parseAct(input) };
  } catch (error) {
    if (!(error instanceof ActParseError)) throw error;
    return { code: error.code, localizedMessage: error.localizedMessage };
  }
}

process.once('message', (request: ParserRequest) => {
  void createReply(request).then((reply) => process.send?.(reply));
});
process.once('disconnect', () => process.exit());
