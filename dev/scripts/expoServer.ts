import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { spawnExpo } from './processes';

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** In headless mode Expo prints no QR code of its own. */
function printPhoneAddress(port: number): void {
  const hostname = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
  if (!hostname) {
    console.log('Phone            unavailable, because this computer is on no network');
    return;
  }
  const url = `exp://${hostname}:${port}`;
  console.log(`Phone (Expo Go)  ${url}\n\n${renderUnicodeCompact(url, { border: 2 })}\n`);
}

/** Starts Expo on the dev entry. Its exit ends this process. */
export function startExpoServer(port: number, environment: Record<string, string>): void {
  console.log(`Browser preview  http://localhost:${port}`);
  printPhoneAddress(port);
  const expo = spawnExpo(['start', 'dev', '--port', String(port)], environment);
  expo.once('exit', (exitCode) => process.exit(exitCode));
}
