import getPort from 'get-port';

const DEFAULT_PORTS = { PORT: 3000, MAIL_PORT: 8025, EXPO_PORT: 8081 };

/** Returns the port that the environment variable `setting` selects. Throws if it is in use. */
export async function requireFreePort(setting: keyof typeof DEFAULT_PORTS): Promise<number> {
  const port = Number(process.env[setting] ?? DEFAULT_PORTS[setting]);
  if ((await getPort({ port })) !== port) {
    throw new Error(
      `Port ${port} is in use. Stop the program that listens on it, or set ${setting} to another port.`,
    );
  }
  return port;
}
