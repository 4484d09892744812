import { REQUEST_TIMEOUT_MS } from '../constants/limits';
import { createTimeoutError } from './api/ApiError';

type Transfer<Result> = (
  signal: AbortSignal,
  restartTimer: (timeoutMs?: number) => void,
) => Promise<Result>;

/**
 * Runs an upload or download, which may take any time while it calls `restartTimer` on progress.
 * When the timer expires, it aborts `signal` and rejects with a `timeout` ApiError.
 */
export async function runWithIdleTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  runTransfer: Transfer<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (callerSignal?.aborted) abortTransfer();
  callerSignal?.addEventListener('abort', abortTransfer);
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);

  function restartTimer(timeoutMs = REQUEST_TIMEOUT_MS): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
  }

  try {
    return await runTransfer(controller.signal, restartTimer);
  } catch (error) {
    throw controller.signal.aborted && !callerSignal?.aborted ? createTimeoutError() : error;
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}
