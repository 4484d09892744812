import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);
const POLL_INTERVAL_MS = 100;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The real entry point in a child process on loopback. It keeps its port across restarts. */
export class ServerProcess {
  private child: ChildProcess | undefined;
  private exitCode: Promise<number | null> = Promise.resolve(null);
  private port = 0;

  constructor(private readonly settings: NodeJS.ProcessEnv) {}

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  /** Resolves once the server is healthy. Rejects with its standard error if it exits first. */
  async start(): Promise<this> {
    this.port ||= await findFreePort();
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'pipe'],
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(this.port),
        PUBLIC_URL: this.url,
        MAIL_FROM: 'no-reply@pairvi.test',
        ...this.settings,
      },
    });
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));
    this.child = child;
    this.exitCode = once(child, 'close').then(([code]) => code);

    while (!(await this.isHealthy())) {
      await sleep(POLL_INTERVAL_MS);
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`Server exited with code ${await this.exitCode}: ${errorOutput}`);
      }
    }
    return this;
  }

  isHealthy(): Promise<boolean> {
    return fetch(`${this.url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  }

  /** Sends `signal` and resolves with the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null> {
    this.child?.kill(signal);
    return this.exitCode;
  }
}
