import type { FastifyInstance } from 'fastify';

export interface BackgroundJob {
  name: string;
  intervalMs: number;
  /** `signal` aborts when the server starts to close. */
  run(signal: AbortSignal): Promise<void>;
}

/** Repeats `job` while the server listens. Runs never overlap, and closing waits for the last. */
export function scheduleBackgroundJob(fastify: FastifyInstance, job: BackgroundJob): void {
  const shutdown = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun = job
      .run(shutdown.signal)
      .catch((error: unknown) => fastify.log.warn({ err: error, job: job.name }, 'Job failed'))
      .then(() => {
        if (!shutdown.signal.aborted) timer = setTimeout(startRun, job.intervalMs);
      });
  }

  fastify.addHook('onListen', async () => startRun());
  fastify.addHook('onClose', async () => {
    shutdown.abort();
    clearTimeout(timer);
    await currentRun;
  });
}
