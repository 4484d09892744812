import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

// Expo then makes no request to the internet. Headless mode stops the DevTools shell's download.
const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts a Node process that is terminated when this process exits. */
export function spawnNode(nodeArguments: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(process.execPath, nodeArguments, options);
  const terminateChild = (): boolean => child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));
  return child;
}

export function spawnExpo(
  expoArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawnNode([require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** Runs a command's `main`. A signal or an error exits, which terminates every child process. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
