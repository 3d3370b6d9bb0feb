import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { createDatabase } from '../../src/db/client.js';
import { assertDatabaseMigrated, migrateDatabase } from '../../src/db/migrate.js';
import { baseUrl, dependencies, environment } from '../testServer.js';
import { spawnServerProcess } from './serverProcess.js';
import { startTcpProxy } from './tcpProxy.js';

const { DATABASE_URL } = environment;

async function expectStartupError(environmentOverrides, expectedMessage) {
  const { exitCode, stderr } = await spawnServerProcess(environmentOverrides).exitResult;
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
  expect(exitCode).toBe(1);
}

async function createEmptyDatabase() {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_empty`);
  await createDatabaseIfMissing(databaseUrl);
  const db = createDatabase(databaseUrl, dependencies.logger);
  onTestFinished(async () => {
    await db.$client.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, db };
}

it('names every missing setting', async () => {
  await expectStartupError(
    { SMTP_URL: undefined, MAIL_FROM: undefined },
    'SMTP_URL: is not set; MAIL_FROM: is not set',
  );
});

it('reports an unreachable database', async () => {
  const closedProxy = await startTcpProxy(DATABASE_URL);
  closedProxy.close();

  await expectStartupError({ DATABASE_URL: closedProxy.url.href }, 'PostgreSQL is unreachable');
});

it('reports an unknown role', async () => {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.username = 'invigil_unknown_role';

  await expectStartupError({ DATABASE_URL: databaseUrl.href }, 'refused the login in DATABASE_URL');
});

it('reports a database without migrations', async () => {
  const { databaseUrl } = await createEmptyDatabase();

  await expectStartupError({ DATABASE_URL: databaseUrl }, 'run "npm run db:migrate"');
});

it('reports a database that lacks the latest migration', async () => {
  const { databaseUrl, db } = await createEmptyDatabase();
  await migrateDatabase(db);
  await db.execute(sql`
    delete from drizzle.__drizzle_migrations
    where id = (select max(id) from drizzle.__drizzle_migrations)`);

  await expectStartupError({ DATABASE_URL: databaseUrl }, 'run "npm run db:migrate"');
});

it('reports a port that is in use', async () => {
  const { port } = new URL(baseUrl);

  await expectStartupError({ PORT: port }, `Cannot listen on HOST 127.0.0.1 and PORT ${port}`);
});

it('migrates a database from two concurrent runs', async () => {
  const { db } = await createEmptyDatabase();

  await Promise.all([migrateDatabase(db), migrateDatabase(db)]);

  await expect(assertDatabaseMigrated(db)).resolves.toBeUndefined();
});
