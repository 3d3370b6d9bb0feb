import { parseDatabaseUrl } from '../config.js';
import { createDatabase } from '../db/client.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { exitWithStartupError } from '../startupError.js';

try {
  const db = createDatabase(parseDatabaseUrl(process.env), createLogger('warn'));
  await migrateDatabase(db);
  await db.$client.end();
  console.log('The database is up to date.');
} catch (error) {
  exitWithStartupError(error);
}
