import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runInTransaction, type Database } from './client.js';

export const NOT_MIGRATED_MESSAGE =
  'The database in DATABASE_URL is not migrated; run "npm run db:migrate"';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** Drizzle's migrator takes no lock, so a second connection holds one to serialize concurrent runs. */
export async function migrateDatabase(db: Database): Promise<void> {
  await runInTransaction(db, async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await migrate(db, MIGRATION_CONFIG);
  });
}

/** Accepts a newer database, so the previous release can restart during a rolling upgrade. */
export async function assertDatabaseMigrated(db: Database): Promise<void> {
  const timestamps = readMigrationFiles(MIGRATION_CONFIG).map(migration => migration.folderMillis);
  const { rowCount } = await db.execute(
    sql`select from drizzle.__drizzle_migrations where created_at >= ${Math.max(...timestamps)}`,
  );
  if (rowCount === 0) {
    throw new Error(NOT_MIGRATED_MESSAGE);
  }
}
