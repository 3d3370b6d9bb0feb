// Importing this module starts the app for the current test file, with its own database, storage
// directory and SMTP sink. Jobs run only when a test calls `runJobs`.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import request from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/databaseAdmin.js';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { outboxMessages, rateLimits } from '../src/db/schema/index.js';
import { closeDependencies, createDependencies } from '../src/dependencies.js';
import { jobs } from '../src/jobs/scheduler.js';
import { createLogger } from '../src/logger.js';
import { startSmtpSink } from './smtpSink.js';

const templateUrl = inject('templateDatabaseUrl');
const databaseUrl = replaceDatabaseName(
  templateUrl,
  `invigil_test_${randomBytes(8).toString('hex')}`,
);
await createDatabaseIfMissing(databaseUrl, templateUrl);

export const smtpSink = await startSmtpSink();

export const environment = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpSink.url,
  MAIL_FROM: 'Invigil <no-reply@invigil.example>',
  PUBLIC_URL: 'https://invigil.example',
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'invigil-test-')),
  LOG_LEVEL: 'silent',
};

let currentTimeMs = Date.now();

/** Each test starts at the real time. The clock then moves only when the test moves it. */
export const clock = {
  now: () => new Date(currentTimeMs),
  getTimeAfter: durationMs => new Date(currentTimeMs + durationMs),
  setTime(instant) {
    currentTimeMs = new Date(instant).getTime();
  },
  advanceTime(durationMs) {
    currentTimeMs += durationMs;
  },
};

export const logLines = [];

export const dependencies = {
  ...(await createDependencies(parseConfig(environment))),
  clock,
  logger: createLogger('info', { write: line => logLines.push(line) }),
};

export const { db } = dependencies;

const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');

export const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;

/** Each method takes a path and an optional JSON body, and returns a supertest request. */
export function createApiClient(token?, server = httpServer) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  function createMethod(method) {
    return (urlPath, body?) => request(server)[method](urlPath).set(headers).send(body);
  }
  return {
    get: createMethod('get'),
    head: createMethod('head'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export const anonymousClient = createApiClient();

export async function runJobs() {
  for (const job of jobs) {
    await job.run(dependencies);
  }
}

beforeEach(async ({ onTestFailed }) => {
  clock.setTime(Date.now());
  smtpSink.reset();
  logLines.length = 0;
  await db.delete(rateLimits);
  await db.delete(outboxMessages);
  onTestFailed(() => console.error(...logLines.filter(line => line.includes('"err"'))));
});

afterAll(async () => {
  httpServer.close();
  await closeDependencies(dependencies);
  await smtpSink.close();
  await dropDatabase(databaseUrl);
  await rm(environment.STORAGE_DIRECTORY, { recursive: true, force: true });
});
