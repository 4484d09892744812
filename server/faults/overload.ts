import { sql } from 'drizzle-orm';
import { sessions } from '../src/db/schema/auth.js';
import { MAX_QUEUED_QUERIES, type Deployment } from './deployment.js';
import { createPartyPair } from './workload.js';

export interface OverloadResult {
  servedCount: number;
  refusedCount: number;
  slowestRefusalMs: number;
}

export const BURST_SIZE = 3 * MAX_QUEUED_QUERIES;
const PROBE_COUNT = 20;

/** Stalls the database under a burst of requests, and times the refusal of further ones. */
export async function measureOverload({
  db,
  servers: [server],
}: Deployment): Promise<OverloadResult> {
  const { user } = await createPartyPair(db);

  async function getStatus(): Promise<number> {
    const response = await fetch(`${server.url}/me`, {
      headers: { authorization: `Bearer ${user.token}` },
    });
    await response.text();
    return response.status;
  }

  async function timeRefusal(): Promise<number> {
    const startTime = performance.now();
    const status = await getStatus();
    if (status !== 503) throw new Error(`Expected 503 under overload, received ${status}`);
    return performance.now() - startTime;
  }

  const refusalDurations: number[] = [];
  const burst = await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${sessions}`);
    const pendingStatuses = Array.from({ length: BURST_SIZE }, getStatus);
    // The first answer is a 503, and means that the queue is full.
    await Promise.race(pendingStatuses);
    while (refusalDurations.length < PROBE_COUNT) refusalDurations.push(await timeRefusal());
    return pendingStatuses;
  });

  const statuses = await Promise.all(burst);
  return {
    servedCount: statuses.filter((status) => status === 200).length,
    refusedCount: statuses.filter((status) => status === 503).length,
    slowestRefusalMs: Math.ceil(Math.max(...refusalDurations)),
  };
}
