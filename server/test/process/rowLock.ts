import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { db, environment } from '../testServer.js';
import { waitUntil } from './serverProcess.js';

/** Locks a row in an open transaction, which suspends a request at a known statement. */
export async function lockRow(table, id) {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  const { rows } = await client.query(
    `select pg_backend_pid() as pid from ${getTableName(table)} where id = $1 for no key update`,
    [id],
  );

  async function findBlockedPid() {
    const result = await db.$client.query(
      'select pid from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [rows[0].pid],
    );
    return result.rows[0]?.pid;
  }

  /** Sends `request`, and resolves once its transaction waits for the lock. */
  async function blockRequest(request) {
    const outcome = request.catch(error => error);
    return { outcome, backendPid: await waitUntil(findBlockedPid) };
  }

  return { blockRequest, releaseLock: () => client.query('rollback') };
}
