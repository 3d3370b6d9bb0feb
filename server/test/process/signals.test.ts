// The in-process test server acts as the instance that takes over.
import { randomUUID } from 'node:crypto';
import { eq, isNotNull } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { attendanceUpdates, candidates, exams, outboxMessages } from '../../src/db/schema/index.js';
import { createTestSheet, PHOTO } from '../answerSheets.js';
import {
  createAttendanceFixture,
  createUpdate,
  getAttendance,
  listOutcomes,
  postAttendance,
} from '../attendance.js';
import { createTestCenter, createTestExam } from '../factories.js';
import { clock, db, runJobs, smtpSink } from '../testServer.js';
import { lockRow } from './rowLock.js';
import { startServerProcess, waitUntil } from './serverProcess.js';
import { startTcpProxy } from './tcpProxy.js';

async function killDuringRequest(server, lock, request) {
  await lock.blockRequest(request);
  await server.stopProcess('SIGKILL');
  await lock.releaseLock();
}

/** Invites `email`, and resolves once a server process has claimed the message. */
async function startInvitationDelivery(email) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await fixture.manager.post(`/exams/${exam.id}/candidates`, {
    candidates: [{ name: 'Ana Ruiz', email }],
  });
  await waitUntil(
    async () => (await db.$count(outboxMessages, isNotNull(outboxMessages.lockedUntil))) > 0,
  );
}

async function startPausedSmtpProxy() {
  const proxy = await startTcpProxy(smtpSink.url);
  onTestFinished(proxy.close);
  proxy.pauseTraffic();
  return proxy;
}

async function startShutdown(server) {
  const logEntry = server.waitForLogEntry('Server shutting down');
  server.stopProcess('SIGTERM');
  await logEntry;
}

describe('after SIGKILL', () => {
  it('keeps the acknowledged mark and applies the interrupted one once on replay', async () => {
    const server = await startServerProcess();
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const client = server.createClient(proctor);
    const acknowledgedUpdate = createUpdate(candidate, 'absent');
    const interruptedUpdate = createUpdate(candidate, 'present', acknowledgedUpdate);
    await postAttendance(client, exam, [acknowledgedUpdate]).expect(200);
    const lock = await lockRow(candidates, candidate.id);
    await killDuringRequest(server, lock, postAttendance(client, exam, [interruptedUpdate]));
    expect(await getAttendance(candidate)).toBe('absent');

    const response = await postAttendance(proctor, exam, [acknowledgedUpdate, interruptedUpdate]);

    expect(listOutcomes(response)).toEqual(['applied', 'applied']);
    expect(await getAttendance(candidate)).toBe('present');
    expect(await db.$count(attendanceUpdates, eq(attendanceUpdates.examId, exam.id))).toBe(2);
  });

  it('keeps the acknowledged page and stores the interrupted one once on replay', async () => {
    const server = await startServerProcess();
    const { proctor, exam, sheetUrl, uploadPage, listPages } = await createTestSheet();
    const [acknowledgedId, interruptedId] = [randomUUID(), randomUUID()];
    const client = server.createClient(proctor);
    const uploadToProcess = id =>
      client.post(`${sheetUrl}/pages`).field({ id }).attach('file', PHOTO, 'page.jpg');
    await uploadToProcess(acknowledgedId).expect(201);
    await killDuringRequest(server, await lockRow(exams, exam.id), uploadToProcess(interruptedId));

    await uploadPage(PHOTO, { id: interruptedId });

    const pages = await listPages();
    expect(pages.map(page => page.id)).toEqual([acknowledgedId, interruptedId]);
    for (const page of pages) {
      await proctor.get(page.fileUrl).expect(200);
    }
  });

  it('sends an interrupted invitation when its lease has expired', async () => {
    const smtpProxy = await startPausedSmtpProxy();
    const server = await startServerProcess({ SMTP_URL: smtpProxy.url.href });
    await startInvitationDelivery('ana@example.com');
    await server.stopProcess('SIGKILL');

    await db.update(outboxMessages).set({ lockedUntil: clock.now() });
    await runJobs();

    expect(smtpSink.getMessagesTo('ana@example.com')).toHaveLength(1);
  });
});

describe('after SIGTERM', () => {
  it('completes an in-flight request and exits with 0', async () => {
    const server = await startServerProcess();
    const { proctor, exam, candidate } = await createAttendanceFixture();
    const lock = await lockRow(exams, exam.id);
    const { outcome } = await lock.blockRequest(
      postAttendance(server.createClient(proctor), exam, [createUpdate(candidate, 'present')]),
    );

    await startShutdown(server);
    await lock.releaseLock();

    expect(listOutcomes(await outcome)).toEqual(['applied']);
    expect(await server.exitResult).toEqual({ exitCode: 0, stderr: '' });
  });

  it('sends and records an in-flight invitation before it exits', async () => {
    const smtpProxy = await startPausedSmtpProxy();
    const server = await startServerProcess({ SMTP_URL: smtpProxy.url.href });
    await startInvitationDelivery('ana@example.com');

    await startShutdown(server);
    smtpProxy.resumeTraffic();
    await server.exitResult;

    expect(smtpSink.getMessagesTo('ana@example.com')).toHaveLength(1);
    expect(await db.$count(outboxMessages)).toBe(0);
  });
});
