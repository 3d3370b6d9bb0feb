import type { Config } from '../src/config.js';
import type { Dependencies } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { examProducts, users } from '../src/db/schema/index.js';
import { createDependencies } from '../src/dependencies.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { seedDatabase } from './seed/seedDatabase.js';

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function createDevDependencies(config: Config): Promise<Dependencies> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  const dependencies = await createDependencies(config);
  const { db } = dependencies;
  await migrateDatabase(db);
  if ((await db.$count(users)) === 0 && (await db.$count(examProducts)) === 0) {
    await seedDatabase(dependencies);
  }
  return dependencies;
}
