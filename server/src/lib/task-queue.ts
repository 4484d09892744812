import pLimit from 'p-limit';
import { createUnavailableError } from './api-error.js';

interface TaskQueueOptions {
  concurrency: number;
  maxPendingCount: number;
}

type TaskRunner = <Result>(task: () => Promise<Result>) => Promise<Result>;

/**
 * Limits native work, which shares libuv's 4 threads with file reads and gzip. The returned
 * function rejects with 503 while `maxPendingCount` tasks are waiting.
 */
export function createTaskQueue({ concurrency, maxPendingCount }: TaskQueueOptions): TaskRunner {
  const queue = pLimit(concurrency);
  return async (task) => {
    if (queue.pendingCount >= maxPendingCount) throw createUnavailableError();
    return queue(task);
  };
}
