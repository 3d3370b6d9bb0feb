import { runServer } from '../src/server.js';
import { exitWithStartupError } from '../src/startupError.js';
import { createDevDependencies } from './devDependencies.js';
import { loadDevConfig } from './environment.js';

try {
  const config = loadDevConfig();
  const dependencies = await createDevDependencies(config);
  console.log(`The database is ready. Serving the API at ${config.PUBLIC_URL}`);
  await runServer(dependencies);
} catch (error) {
  exitWithStartupError(error);
}
