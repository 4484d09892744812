import { readdir } from 'node:fs/promises';
import type { FastifyPluginAsync } from 'fastify';

const MODULES_DIRECTORY = new URL('../modules/', import.meta.url);

/** Imports the default export of every file under modules/ whose name ends in `routes`. */
export async function importRoutePlugins(): Promise<FastifyPluginAsync[]> {
  const paths = await readdir(MODULES_DIRECTORY, { recursive: true });
  const plugins: FastifyPluginAsync[] = [];
  for (const path of paths.filter((candidate) => /routes\.[jt]s$/.test(candidate)).sort()) {
    const url = new URL(path, MODULES_DIRECTORY);
    plugins.push(((await import(url.href)) as { default: FastifyPluginAsync }).default);
  }
  return plugins;
}
