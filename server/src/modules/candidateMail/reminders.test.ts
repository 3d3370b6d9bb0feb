import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { createTestCandidate, findRow } from '../../../test/factories.js';
import { clock, runJobs, smtpSink } from '../../../test/testServer.js';
import { candidates } from '../../db/schema/index.js';
import { HOUR_MS } from '../../utils/time.js';

async function createReminderFixture(candidateOverrides = {}) {
  const fixture = await createCandidateFixture({ candidate: candidateOverrides });
  const sendReminders = (body = {}) =>
    fixture.proctor.post(`/exams/${fixture.exam.id}/reminders`, body);
  return { ...fixture, sendReminders };
}

it('reminds eligible non-registered candidates and counts the skipped ones', async () => {
  const { exam, candidate, sendReminders } = await createReminderFixture();
  await createTestCandidate(exam, { registered: true });
  await createTestCandidate(exam, { lastReminderAt: clock.getTimeAfter(-HOUR_MS) });

  const response = await sendReminders();
  await runJobs();

  expect(response.body).toEqual({ queuedCount: 1, skippedCount: 1 });
  expect(smtpSink.messages.map(message => message.recipients)).toEqual([[candidate.email]]);
});

it('reminds only the selected candidate', async () => {
  const { exam, candidate, sendReminders } = await createReminderFixture();
  await createTestCandidate(exam);

  await sendReminders({ candidateIds: [candidate.id] });
  await runJobs();

  expect(smtpSink.messages.map(message => message.recipients)).toEqual([[candidate.email]]);
});

it("does not find another exam's candidate", async () => {
  const { sendReminders } = await createReminderFixture();
  const { candidate } = await createReminderFixture();

  const response = await sendReminders({ candidateIds: [candidate.id] });

  expect(response.status).toBe(404);
});

it('refuses to remind a registered candidate', async () => {
  const { candidate, sendReminders } = await createReminderFixture({ registered: true });

  const response = await sendReminders({ candidateIds: [candidate.id] });

  expect(response.body.code).toBe('nobody_to_remind');
});

it('reuses the registration code', async () => {
  const { sendReminders } = await createReminderFixture({ registrationCode: '7K2M9QXD4HNP' });

  await sendReminders();
  await runJobs();

  expect(smtpSink.messages[0].text).toContain('Registration code: 7K2M-9QXD-4HNP');
});

it('records a reminder that SMTP accepted', async () => {
  const { candidate, sendReminders } = await createReminderFixture();

  await sendReminders();
  await runJobs();

  expect(await findRow(candidates, candidate.id)).toMatchObject({
    lastReminderAt: clock.now(),
    reminderCount: 1,
  });
});

it('gives the next allowed time within 12 hours of a reminder', async () => {
  const { sendReminders } = await createReminderFixture({
    lastReminderAt: clock.getTimeAfter(1 - 12 * HOUR_MS),
  });

  const response = await sendReminders();

  expect(response.status).toBe(409);
  expect(response.body.details.nextAllowedAt).toBe(clock.getTimeAfter(1).toISOString());
});

it('gives the next allowed time while a reminder is queued', async () => {
  const { sendReminders } = await createReminderFixture();
  await sendReminders();

  const response = await sendReminders();

  expect(response.body.details.nextAllowedAt).toBe(clock.getTimeAfter(12 * HOUR_MS).toISOString());
});

it('allows a reminder 12 hours after the last one', async () => {
  const { sendReminders } = await createReminderFixture({
    lastReminderAt: clock.getTimeAfter(-12 * HOUR_MS),
  });

  const response = await sendReminders();

  expect(response.status).toBe(202);
});

it('sends one reminder under 50 requests in parallel with the worker', async () => {
  const { sendReminders } = await createReminderFixture();

  const responses = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const response = await sendReminders();
      await runJobs();
      return response;
    }),
  );

  expect(responses.filter(response => response.status === 409)).toHaveLength(49);
  expect(smtpSink.messages).toHaveLength(1);
});

it('leaves the candidate unchanged when SMTP is down', async () => {
  const { candidate, sendReminders } = await createReminderFixture();
  smtpSink.isAvailable = false;

  await sendReminders();
  await runJobs();

  expect(await findRow(candidates, candidate.id)).toEqual(candidate);
});

it('allows a reminder directly after a failed one', async () => {
  const { sendReminders } = await createReminderFixture();
  smtpSink.isAvailable = false;
  await sendReminders();
  await runJobs();

  const response = await sendReminders();

  expect(response.status).toBe(202);
});

it('sends no queued reminder after the exam is cancelled', async () => {
  const { manager, exam, sendReminders } = await createReminderFixture();
  await sendReminders();

  await manager.post(`/exams/${exam.id}/cancel`);
  await runJobs();

  expect(smtpSink.messages.map(message => message.subject)).toEqual([
    'Cancelled: IT Service Essentials',
  ]);
});

it('refuses a reminder for a cancelled exam', async () => {
  const { manager, exam, sendReminders } = await createReminderFixture();
  await manager.post(`/exams/${exam.id}/cancel`);

  const response = await sendReminders();

  expect(response.status).toBe(409);
  expect(response.body.code).toBe('exam_cancelled');
});
