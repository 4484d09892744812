import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;

interface DatabaseOptions {
  poolSize?: number;
  onConnectionError?: (error: Error) => void;
}

const DEFAULT_DATABASE_URL = 'postgresql:///pairvi';
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 10_000;
// pg's default is 10 seconds, and a new connection has to plan every prepared statement again.
const IDLE_TIMEOUT_MS = 600_000;

// A URL without a host or user connects as psql does. pg's own defaults are TCP and $USER.
pg.defaults.host = existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : '/tmp';
pg.defaults.user ??= userInfo().username;

/** Returns DATABASE_URL or, given `databaseName`, the URL of that database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  // The URL class rejects libpq's socket form, postgresql://user@/name.
  return databaseName ? url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`) : url;
}

/** Creates a pool that connects on first use. Close it with `db.$client.end()`. */
export function openDatabase(url: string, options: DatabaseOptions = {}): Database {
  const { poolSize, onConnectionError = (error) => console.error(error.message) } = options;
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation adds hundreds of milliseconds to search queries with a high estimated cost.
    options: '-c jit=off',
  });
  // An unhandled error event ends the process. The pool's event covers idle clients only.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));

  const db = drizzle({ client: pool, casing: 'snake_case' });
  // Reusing a connection's instance lets `prepareOnce` serve transactions.
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle 0.45 never releases the client when BEGIN fails, so each PostgreSQL restart would
  // shrink the pool until no connection is left.
  db.transaction = async (callback, config) => {
    const client = await pool.connect();
    try {
      const clientDb = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
      databasesByClient.set(client, clientDb);
      return await clientDb.transaction(callback, config);
    } finally {
      client.release();
    }
  };
  return db;
}

async function assertReachable(db: Database, url: string): Promise<void> {
  try {
    await db.$client.query('select 1');
  } catch (error) {
    const { host, port, user, database } = new pg.Client(url);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port} as role "${user}", database ` +
        `"${database}": ${message || code}.\nStart PostgreSQL and create a role that may create ` +
        'databases (see "Requirements" in README.md), or set DATABASE_URL.',
      { cause: error },
    );
  }
}

/** Connects, runs `callback` and disconnects. For commands and scripts. */
export async function withDatabase<Result>(
  callback: (db: Database) => Promise<Result>,
  url: string = getDatabaseUrl(),
): Promise<Result> {
  const db = openDatabase(url);
  try {
    await assertReachable(db, url);
    return await callback(db);
  } finally {
    await db.$client.end();
  }
}
