import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { memoizeByInstance } from '../utils/memoize.js';

/** The connection pool or a transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & { $client: pg.Pool };
export type Transaction = Queryable & { $client: pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', error => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ err: error }, 'Database connection lost'));
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
}

const getConnectionDatabase = memoizeByInstance((client: pg.PoolClient) =>
  drizzle(client, DRIZZLE_OPTIONS),
);

/**
 * Runs `callback` in a transaction. Unlike `db.transaction`, it passes the same object for each use
 * of a connection, so `definePreparedQuery` builds a statement once per connection.
 */
export async function runInTransaction<Result>(
  db: Database,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    const tx = getConnectionDatabase(client);
    return await tx.transaction(() => callback(tx));
  } finally {
    client.release();
  }
}
