import { setTimeout as sleep } from 'node:timers/promises';
import type { Deployment } from './deployment.js';
import type { RetryingClient } from './retrying-client.js';
import { WRITE_COUNT } from './workload.js';

type Fault = [description: string, stop: () => Promise<unknown>, restart: () => Promise<unknown>];

const OUTAGE_MS = 3000;
const POLL_INTERVAL_MS = 50;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  while (!(await condition())) await sleep(POLL_INTERVAL_MS, undefined, { signal });
}

/** Each stopped process is restarted, as a supervisor would. The others must recover by themselves. */
function listFaults({ cluster, smtp, servers: [first, second] }: Deployment): Fault[] {
  return [
    ['SIGKILL server 1', () => first.stop('SIGKILL'), () => first.start()],
    ['crash PostgreSQL', () => cluster.stop('immediate'), () => cluster.start()],
    ['stop SMTP', () => smtp.stop(), () => smtp.start()],
    ['SIGKILL server 2', () => second.stop('SIGKILL'), () => second.start()],
    ['restart PostgreSQL', () => cluster.stop('fast'), () => cluster.start()],
    ['SIGTERM server 1', () => first.stop('SIGTERM'), () => first.start()],
  ];
}

/** Spreads the faults evenly over the workload. */
export async function injectFaults(
  deployment: Deployment,
  client: RetryingClient,
  signal: AbortSignal,
): Promise<void> {
  const faults = listFaults(deployment);
  for (const [index, [description, stop, restart]] of faults.entries()) {
    const dueWriteCount = (WRITE_COUNT * (index + 0.5)) / faults.length;
    await waitUntil(() => client.acknowledgedCount >= dueWriteCount, signal);
    console.log(`After ${client.acknowledgedCount} writes: ${description}`);
    await stop();
    await sleep(OUTAGE_MS, undefined, { signal });
    await restart();
  }
}
