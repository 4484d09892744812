import { spawnExpo } from './processes';

/** Starts Expo on the dev entry. Expo reads Ctrl-C as a key, so its exit ends this process. */
export function startExpoServer(port: number, environment: Record<string, string>): void {
  console.log(`Browser preview  http://localhost:${port}`);
  const expo = spawnExpo(['start', 'dev', '--port', String(port)], environment);
  expo.once('exit', (exitCode) => process.exit(exitCode));
}
