import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createApp } from './app.js';
import type { Dependencies } from './context.js';
import { users } from './db/schema/index.js';
import { closeDependencies } from './dependencies.js';
import { startJobs } from './jobs/scheduler.js';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 100;
// Longer than the 60 s default of common reverse proxies, which would otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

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
  // Fail at start-up when the database is unreachable or not migrated.
  await db.select({ id: users.id }).from(users).limit(1);

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const stopJobs = startJobs(dependencies);
  logger.info({ address: httpServer.address() }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server shutting down');
  await Promise.all([drainRequests(httpServer), stopJobs()]);
  await closeDependencies(dependencies);
}
