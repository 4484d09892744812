import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { withDatabase } from './db/client.js';
import { assertMigrated } from './db/migrate.js';
import { reportFatalError } from './lib/fatal-error.js';

const DRAIN_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_SWEEP_MS = 100;

function trackOpenSockets({ server }: FastifyInstance): Set<Socket> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

/** Stops accepting connections and waits for requests in progress. */
async function drainServer(app: FastifyInstance, sockets: Set<Socket>): Promise<void> {
  app.log.info('Draining');
  setTimeout(() => {
    app.log.error(`Drain exceeded ${DRAIN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, DRAIN_TIMEOUT_MS).unref();
  // close() ends only the connections that are idle now; others stay until keepAliveTimeout.
  setInterval(() => {
    app.server.closeIdleConnections();
    // Node does not count a connection as idle before its first request, and proxies open them early.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }, IDLE_CONNECTION_SWEEP_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const config = loadConfig();
  await withDatabase(assertMigrated, config.databaseUrl);
  const app = await buildApp(config);
  const sockets = trackOpenSockets(app);
  // `on`, not `once`: under npm the signal arrives twice, and a second one would end the drain.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => drainServer(app, sockets).catch(reportFatalError));
  }
  await app.listen({ host: config.host, port: config.port });
}

await startServer().catch(reportFatalError);
