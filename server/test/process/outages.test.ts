import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isNotNull } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { getDatabaseName, runAdminQuery } from '../../dev/databaseAdmin.js';
import { candidates, exams, outboxMessages } from '../../src/db/schema/index.js';
import { createTestSheet, PHOTO } from '../answerSheets.js';
import {
  createAttendanceFixture,
  createUpdate,
  getAttendance,
  postAttendance,
} from '../attendance.js';
import {
  createTestCandidate,
  createTestExam,
  findRow,
  insertRow,
  updateRow,
} from '../factories.js';
import { db, environment, smtpSink } from '../testServer.js';
import { lockRow } from './rowLock.js';
import { startServerProcess, waitUntil } from './serverProcess.js';

const { DATABASE_URL, STORAGE_DIRECTORY } = environment;
const DATABASE_NAME = getDatabaseName(DATABASE_URL);
const DATABASE_UNAVAILABLE_RESPONSE = {
  status: 503,
  body: { message: 'Invigil is temporarily unavailable. Try again in a moment.' },
};

let server;
let fixture;

beforeAll(async () => {
  server = await startServerProcess();
});

beforeEach(async () => {
  fixture = await createAttendanceFixture();
});

function markPresent({ proctor, exam, candidate } = fixture) {
  return postAttendance(server.createClient(proctor), exam, [createUpdate(candidate, 'present')]);
}

function getHealth() {
  return server.createClient().get('/health');
}

function terminateConnections() {
  return runAdminQuery(
    DATABASE_URL,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = $1 and usename = current_user`,
    [DATABASE_NAME],
  );
}

function setAllowConnections(isAllowed) {
  return runAdminQuery(
    DATABASE_URL,
    `alter database ${DATABASE_NAME} allow_connections ${isAllowed}`,
  );
}

describe('when PostgreSQL drops connections', () => {
  it('replaces idle connections', async () => {
    await getHealth().expect(200);

    await terminateConnections();

    expect((await markPresent()).status).toBe(200);
  });

  it('responds with 503 to an interrupted transaction and stores none of it', async () => {
    const lock = await lockRow(candidates, fixture.candidate.id);
    const { outcome, backendPid } = await lock.blockRequest(markPresent());

    await db.$client.query('select pg_terminate_backend($1)', [backendPid]);

    expect(await outcome).toMatchObject(DATABASE_UNAVAILABLE_RESPONSE);
    expect(await getAttendance(fixture.candidate)).toBe('unknown');
  });
});

describe('when PostgreSQL refuses connections', () => {
  beforeEach(async () => {
    await setAllowConnections(false);
    await terminateConnections();
    return () => setAllowConnections(true);
  });

  it('responds with 503', async () => {
    expect(await markPresent()).toMatchObject(DATABASE_UNAVAILABLE_RESPONSE);
  });

  it('fails the health check until connections are accepted again', async () => {
    await getHealth().expect(503);

    await setAllowConnections(true);

    await getHealth().expect(200);
  });

  it('resumes its jobs afterwards', async () => {
    await server.waitForLogEntry('Job failed');
    await setAllowConnections(true);

    await createTestExam(fixture, { processedStatus: 'pending_approval' });

    await waitUntil(() => smtpSink.getMessagesTo(fixture.manager.email).length === 1);
  });
});

describe("when an open transaction holds an exam's lock", () => {
  it('times out the writes to that exam and serves another exam', async () => {
    const otherFixture = await createAttendanceFixture();
    const lock = await lockRow(exams, fixture.exam.id);
    const poolSize = db.$client.options.max;
    const blockedRequests = await Promise.all(
      Array.from({ length: poolSize }, () => lock.blockRequest(markPresent())),
    );

    const response = await markPresent(otherFixture);

    expect(response.status).toBe(200);
    for (const { outcome } of blockedRequests) {
      expect(await outcome).toMatchObject(DATABASE_UNAVAILABLE_RESPONSE);
    }
  });

  it("defers that exam's invitations and sends later mail", async () => {
    const exam = await createTestExam(fixture);
    const { id: candidateId, email } = await createTestCandidate(exam, { invitedAt: null });
    const lock = await lockRow(exams, exam.id);
    const invitation = await insertRow(outboxMessages, { kind: 'invitation', candidateId });
    const mail = { to: 'later@example.com', subject: 'Later', heading: 'Later', paragraphs: [] };

    await insertRow(outboxMessages, { kind: 'notice', mail });
    await waitUntil(() => smtpSink.getMessagesTo(mail.to).length === 1);

    expect(await findRow(outboxMessages, invitation.id)).toMatchObject({ attemptCount: 0 });
    await lock.releaseLock();
    await waitUntil(() => smtpSink.getMessagesTo(email).length === 1);
  });
});

it('responds with 503 to uploads until the storage directory is writable again', async () => {
  const { proctor, sheetUrl } = await createTestSheet();
  const uploadPage = () =>
    server.createClient(proctor).post(`${sheetUrl}/pages`).attach('file', PHOTO, 'page.jpg');
  // Unlike a permission change, a file at the directory's path also fails writes by root.
  const pagesDirectory = path.join(STORAGE_DIRECTORY, 'answer-sheets');
  await writeFile(pagesDirectory, '');

  const failedResponse = await uploadPage();
  await rm(pagesDirectory);
  const retriedResponse = await uploadPage();

  expect(failedResponse).toMatchObject({ status: 503, body: { code: 'storage_unavailable' } });
  expect(retriedResponse.status).toBe(201);
});

it('retries a notice until SMTP is available again', async () => {
  const exam = await createTestExam(fixture, { status: 'pending_approval' });
  smtpSink.isAvailable = false;
  await updateRow(exams, exam.id, { status: 'approved' });
  await waitUntil(
    async () => (await db.$count(outboxMessages, isNotNull(outboxMessages.failureReason))) === 2,
  );

  smtpSink.isAvailable = true;

  await waitUntil(() => smtpSink.getMessagesTo(fixture.manager.email).length === 1);
});
