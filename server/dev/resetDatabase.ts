import { closeDependencies } from '../src/dependencies.js';
import { exitWithStartupError } from '../src/startupError.js';
import { dropDatabase } from './databaseAdmin.js';
import { createDevDependencies } from './devDependencies.js';
import { loadDevConfig } from './environment.js';

try {
  const config = loadDevConfig();
  if (!new URL(config.DATABASE_URL).pathname.endsWith('_dev')) {
    throw new Error('db:reset only drops a database whose name in DATABASE_URL ends in "_dev".');
  }
  await dropDatabase(config.DATABASE_URL);
  await closeDependencies(await createDevDependencies(config));
  console.log('The development database has been reseeded.');
} catch (error) {
  exitWithStartupError(error);
}
