import { parseConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { runServer } from './server.js';
import { exitWithStartupError } from './startupError.js';

try {
  await runServer(await createDependencies(parseConfig(process.env)));
} catch (error) {
  exitWithStartupError(error);
}
