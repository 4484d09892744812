import { mailQueue } from '../src/db/schema/mail.js';
import { withDeployment, type Deployment } from './deployment.js';
import { injectFaults, waitUntil } from './injection.js';
import { BURST_SIZE, measureOverload } from './overload.js';
import { RetryingClient } from './retrying-client.js';
import { listStoredWrites, runWorkload, WRITE_COUNT } from './workload.js';

const RUN_TIMEOUT_MS = 30 * 60_000;

function reportCheck(label: string, actual: number, expected: number): void {
  console.log(`${label}: ${actual}${actual === expected ? '' : ` FAILED, expected ${expected}`}`);
  if (actual !== expected) process.exitCode = 1;
}

function countMissing(keys: string[], availableKeys: string[]): number {
  const available = new Set(availableKeys);
  return keys.filter((key) => !available.has(key)).length;
}

async function runFaults(deployment: Deployment, signal: AbortSignal): Promise<void> {
  const { db, smtp, servers } = deployment;
  const client = new RetryingClient(
    servers.map(({ url }) => url),
    signal,
  );
  const [acknowledgedWrites] = await Promise.all([
    runWorkload(db, client),
    injectFaults(deployment, client, signal),
  ]);
  console.log(
    `Retries: ${client.unavailableCount} after 503, ${client.connectionErrorCount} after a connection error`,
  );

  const storedWrites = await listStoredWrites(db);
  reportCheck('Acknowledged writes', new Set(acknowledgedWrites).size, WRITE_COUNT);
  reportCheck('Lost writes', countMissing(acknowledgedWrites, storedWrites), 0);
  reportCheck('Duplicated writes', countMissing(storedWrites, acknowledgedWrites), 0);

  await waitUntil(async () => (await db.$count(mailQueue)) === 0, signal);
  const deliveredCount = new Set(smtp.receivedMail.map(({ messageId }) => messageId)).size;
  reportCheck('Delivered mails', deliveredCount, WRITE_COUNT);
  console.log(
    `Mails repeated with the same Message-ID: ${smtp.receivedMail.length - deliveredCount}`,
  );

  const { servedCount, refusedCount, slowestRefusalMs } = await measureOverload(deployment);
  reportCheck(
    'Overload: requests answered with 200 or 503',
    servedCount + refusedCount,
    BURST_SIZE,
  );
  console.log(
    `Overload: ${refusedCount} refused; the slowest further 503 took ${slowestRefusalMs} ms`,
  );
}

const run = new AbortController();
process.on('SIGINT', () => run.abort());
setTimeout(() => run.abort(new Error(`Run exceeded ${RUN_TIMEOUT_MS} ms`)), RUN_TIMEOUT_MS).unref();
await withDeployment((deployment) => runFaults(deployment, run.signal).finally(() => run.abort()));
