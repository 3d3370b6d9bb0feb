import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { attendanceUpdates, candidates } from '../../src/db/schema/index.js';
import { createAttendanceFixture, createUpdate, postAttendance } from '../attendance.js';
import { db, environment } from '../testServer.js';
import { lockRow } from './rowLock.js';
import { startServerProcess } from './serverProcess.js';
import { startTcpProxy } from './tcpProxy.js';

const databaseProxy = await startTcpProxy(environment.DATABASE_URL);
const smtpProxy = await startTcpProxy(environment.SMTP_URL);
const proxies = [databaseProxy, smtpProxy];

let server;

beforeAll(async () => {
  databaseProxy.url.searchParams.set('query_timeout', '3000');
  server = await startServerProcess({
    DATABASE_URL: databaseProxy.url.href,
    SMTP_URL: smtpProxy.url.href,
  });
});

afterEach(() => proxies.forEach(proxy => proxy.resumeTraffic()));
afterAll(() => proxies.forEach(proxy => proxy.close()));

it('fails the health check until PostgreSQL responds again', async () => {
  databaseProxy.pauseTraffic();
  await server.createClient().get('/health').expect(503);

  databaseProxy.resumeTraffic();

  await server.createClient().get('/health').expect(200);
});

it('rolls back a transaction during which PostgreSQL stopped responding', async () => {
  const { proctor, exam, candidate } = await createAttendanceFixture();
  const markCandidate = attendance =>
    postAttendance(server.createClient(proctor), exam, [createUpdate(candidate, attendance)]);
  const lock = await lockRow(candidates, candidate.id);
  const { outcome } = await lock.blockRequest(markCandidate('absent'));

  databaseProxy.pauseTraffic();
  await lock.releaseLock();
  const interruptedResponse = await outcome;
  databaseProxy.resumeTraffic();
  // On a reused connection, this request's COMMIT would also store the interrupted update.
  await markCandidate('present').expect(200);

  expect(interruptedResponse.status).toBe(503);
  expect(await db.select().from(attendanceUpdates)).toMatchObject([{ attendance: 'present' }]);
});

it('responds with 503 to a sign-in code request until SMTP responds again', async () => {
  const requestCode = () => server.createClient().post('/auth/code', { email: 'ana@example.com' });
  smtpProxy.pauseTraffic();
  await requestCode().expect(503);

  smtpProxy.resumeTraffic();

  expect((await requestCode()).ok).toBe(true);
});
