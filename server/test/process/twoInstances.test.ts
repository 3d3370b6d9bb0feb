import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { examEvents, exams, outboxMessages } from '../../src/db/schema/index.js';
import { DAY_MS } from '../../src/utils/time.js';
import { createTestSheet, PHOTO } from '../answerSheets.js';
import {
  createTestCenter,
  createTestExam,
  createTestRoom,
  createUniqueEmail,
} from '../factories.js';
import { clock, db, smtpSink } from '../testServer.js';
import { startServerProcess, waitUntil } from './serverProcess.js';

let servers;

beforeAll(async () => {
  servers = await Promise.all([startServerProcess(), startServerProcess()]);
});

function waitForEmptyOutbox() {
  return waitUntil(async () => (await db.$count(outboxMessages)) === 0);
}

it('sends each invitation once', async () => {
  const fixture = await createTestCenter();
  const room = await createTestRoom(fixture.venue, { capacity: 100 });
  const exam = await createTestExam(fixture, { roomId: room.id });
  const emails = Array.from({ length: 100 }, createUniqueEmail);
  // Sending outlasts the polling interval, so both instances claim messages.
  smtpSink.responseDelayMs = 100;

  await fixture.manager.post(`/exams/${exam.id}/candidates`, {
    candidates: emails.map(email => ({ name: 'Ana Ruiz', email })),
  });
  await waitForEmptyOutbox();

  const recipients = smtpSink.messages.flatMap(message => message.recipients);
  expect(recipients.toSorted()).toEqual(emails.toSorted());
});

it('applies each back-office approval once', async () => {
  const fixture = await createTestCenter();
  const examCount = 50;
  for (let dayCount = 1; dayCount <= examCount; dayCount++) {
    const startAt = clock.getTimeAfter(dayCount * DAY_MS);
    await createTestExam(fixture, { status: 'pending_approval', startAt });
  }
  const countApprovals = () => db.$count(examEvents, eq(examEvents.type, 'approved'));

  await db.update(exams).set({ status: 'approved' }).where(eq(exams.centerId, fixture.center.id));
  await waitUntil(async () => (await countApprovals()) >= examCount);
  await waitForEmptyOutbox();

  expect(await countApprovals()).toBe(examCount);
  expect(smtpSink.getMessagesTo(fixture.manager.email)).toHaveLength(examCount);
});

it('counts wrong passwords against one limit', async () => {
  const credentials = { email: createUniqueEmail(), password: 'wrong password' };
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
    await servers[0].createClient().post('/auth/login', credentials).expect(401);
  }

  const response = await servers[1].createClient().post('/auth/login', credentials);

  expect(response.status).toBe(429);
});

it('serves a page that the other instance stored', async () => {
  const { proctor, sheetUrl } = await createTestSheet();
  const { body: page } = await servers[0]
    .createClient(proctor)
    .post(`${sheetUrl}/pages`)
    .attach('file', PHOTO, 'page.jpg');

  const response = await servers[1].createClient(proctor).get(page.fileUrl);

  expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
});
