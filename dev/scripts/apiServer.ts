import { execFile, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { hasExited, ROOT_DIRECTORY, SERVER_DIRECTORY, spawnNode, stopProcess } from './processes';

const START_TIMEOUT_MS = 120_000;
const HEALTH_POLL_INTERVAL_MS = 100;

// The seed and the tests send every account's requests from one address.
const SINGLE_ADDRESS_RATE_LIMIT = '100000';

export interface ApiServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  smtpUrl: string;
  host: string;
  port: number;
}

export interface ApiServer {
  apiUrl: string;
  /** Runs the server's CLI on the same database and storage. Rejects on a non-zero exit code. */
  runCli(cliArguments: string[]): Promise<void>;
  /** Starts the server unless it is running, and resolves when it is healthy. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

async function waitUntilHealthy(child: ChildProcess, apiUrl: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (hasExited(child)) throw new Error(`The server exited at start with code ${child.exitCode}`);
    const isHealthy = await fetch(`${apiUrl}/health`).then(
      (response) => response.ok,
      () => false,
    );
    if (isHealthy) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl}/health did not succeed within ${START_TIMEOUT_MS} ms`);
}

/** Controls the real server, run from its TypeScript source in a child process. */
export function createApiServer(options: ApiServerOptions): ApiServer {
  const apiUrl = `http://127.0.0.1:${options.port}`;
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      INIT_CWD: ROOT_DIRECTORY,
      DATABASE_URL: options.databaseUrl,
      HOST: options.host,
      PORT: String(options.port),
      PUBLIC_URL: apiUrl,
      STORAGE_DIRECTORY: options.storageDirectory,
      SMTP_URL: options.smtpUrl,
      MAIL_FROM: 'pairvi@example.com',
      GRIEVANCE_CONTACT: 'grievance@example.com',
      RATE_LIMIT_PER_MINUTE: SINGLE_ADDRESS_RATE_LIMIT,
      AUTH_RATE_LIMIT_PER_MINUTE: SINGLE_ADDRESS_RATE_LIMIT,
    },
  };
  let child: ChildProcess | undefined;

  return {
    apiUrl,
    async runCli(cliArguments) {
      const nodeArguments = ['--import', 'tsx', 'src/cli/main.ts', ...cliArguments];
      await promisify(execFile)(process.execPath, nodeArguments, processOptions);
    },
    async start() {
      if (child && !hasExited(child)) return;
      child = spawnNode(['--import', 'tsx', 'src/main.ts'], {
        ...processOptions,
        stdio: ['ignore', 'inherit', 'inherit'],
      });
      await waitUntilHealthy(child, apiUrl);
    },
    async stop() {
      if (child) await stopProcess(child);
    },
  };
}
