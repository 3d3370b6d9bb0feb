import pg from 'pg';
import { findDatabaseError } from '../src/db/errors.js';

const INSUFFICIENT_PRIVILEGE = '42501';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function runAdminQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, as a copy of `templateUrl` when that is given. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 1) {
    return;
  }
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  try {
    await runAdminQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  } catch (error) {
    if (findDatabaseError(error)?.code === INSUFFICIENT_PRIVILEGE) {
      throw new Error(`The role in DATABASE_URL needs CREATEDB to create "${databaseName}".`, {
        cause: error,
      });
    }
    throw error;
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
