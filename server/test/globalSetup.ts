import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/databaseAdmin.js';
import { loadDevConfig } from '../dev/environment.js';
import { createDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { exitWithStartupError } from '../src/startupError.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `invigil_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(loadDevConfig().DATABASE_URL, templateName);
  await createDatabaseIfMissing(templateUrl).catch(exitWithStartupError);

  const db = createDatabase(templateUrl, createLogger('silent'));
  await migrateDatabase(db);
  await db.$client.end();

  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
