import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { memoizeByInstance } from '../utils/memoize.js';
import { isDatabaseUnavailable } from './errors.js';

/** The connection pool or a transaction. */
export type Queryable = NodePgDatabase;
export type Database = Queryable & { $client: pg.Pool };
export type Transaction = Queryable & { $client: pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Milliseconds. A query parameter of the same name in `DATABASE_URL` overrides each value. */
export const QUERY_TIMEOUTS: pg.PoolConfig = {
  // Keeps the requests that wait for one locked row from occupying the whole pool.
  lock_timeout: 5000,
  statement_timeout: 10_000,
  // Enforced by the client, so it also applies when PostgreSQL stops responding.
  query_timeout: 12_000,
  // Releases the locks of an instance that lost its network during a transaction.
  idle_in_transaction_session_timeout: 30_000,
};

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolConfig: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolConfig,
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

/** Returns false when the transaction may still be open. */
async function rollBackTransaction(tx: Transaction): Promise<boolean> {
  try {
    await tx.execute(sql`rollback`);
    return true;
  } catch {
    return false;
  }
}

/**
 * Runs `callback` in a transaction. Unlike `db.transaction`, it passes the same object for each use
 * of a connection, so `definePreparedQuery` builds a statement once per connection, and it never
 * returns a connection with an open transaction to the pool.
 */
export async function runInTransaction<Result>(
  db: Database,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = getConnectionDatabase(client);
  let isReusable = true;
  try {
    await tx.execute(sql`begin`);
    const result = await callback(tx);
    await tx.execute(sql`commit`);
    return result;
  } catch (error) {
    // ROLLBACK would queue behind a statement that timed out. Closing the connection also rolls back.
    isReusable = !isDatabaseUnavailable(error) && (await rollBackTransaction(tx));
    throw error;
  } finally {
    client.release(!isReusable);
  }
}
