import { setTimeout as sleep } from 'node:timers/promises';

export interface Write {
  path: string;
  token: string;
  body?: object;
  idempotencyKey?: string;
}

const RETRY_DELAY_MS = 100;
const REQUEST_TIMEOUT_MS = 15_000;

/** Alternates between servers as a proxy would, and repeats a failed write as Retry in the app does. */
export class RetryingClient {
  acknowledgedCount = 0;
  unavailableCount = 0;
  connectionErrorCount = 0;
  private attemptCount = 0;

  constructor(
    private readonly serverUrls: string[],
    private readonly signal: AbortSignal,
  ) {}

  /** Returns the id of the written resource. Any refusal other than 503 fails the run. */
  async post(write: Write): Promise<string> {
    for (;;) {
      const response = await this.sendOnce(write).catch(() => undefined);
      if (!response) this.connectionErrorCount += 1;
      else if (response.status === 503) this.unavailableCount += 1;
      else if (response.status >= 300) {
        throw new Error(`POST ${write.path} answered ${response.status}: ${response.text}`);
      } else {
        this.acknowledgedCount += 1;
        return (JSON.parse(response.text) as { id: string }).id;
      }
      await sleep(RETRY_DELAY_MS);
      this.signal.throwIfAborted();
    }
  }

  private async sendOnce({
    path,
    token,
    body = {},
    idempotencyKey,
  }: Write): Promise<{ status: number; text: string }> {
    this.signal.throwIfAborted();
    const serverUrl = this.serverUrls[this.attemptCount++ % this.serverUrls.length];
    const response = await fetch(`${serverUrl}${path}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, text: await response.text() };
  }
}
