import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createApp } from './app.js';
import type { Config } from './config.js';
import type { Dependencies } from './context.js';
import { assertDatabaseMigrated } from './db/migrate.js';
import { closeDependencies } from './dependencies.js';
import { startJobs } from './jobs/scheduler.js';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 100;
// Longer than the 60 s default of common reverse proxies, which would otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function startListening(httpServer: Server, { PORT, HOST }: Config): Promise<void> {
  try {
    await once(httpServer.listen(PORT, HOST), 'listening');
  } catch (error) {
    throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}. ${error}`, { cause: error });
  }
}

async function drainRequests(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves requests and runs jobs until SIGTERM or SIGINT, then drains both. */
export async function runServer(dependencies: Dependencies): Promise<void> {
  const { config, db, logger } = dependencies;
  await assertDatabaseMigrated(db);

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  await startListening(httpServer, config);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const stopJobs = startJobs(dependencies);
  logger.info({ address: httpServer.address() }, 'Server listening');

  await shutdownSignal;
  logger.info('Server shutting down');
  await Promise.all([drainRequests(httpServer), stopJobs()]);
  await closeDependencies(dependencies);
}
