import { expect, it, vi } from 'vitest';
import { createTestCenter, createTestExam, findRow, updateRow } from '../../../test/factories.js';
import { clock, dependencies, runJobs, smtpSink } from '../../../test/testServer.js';
import { candidates } from '../../db/schema/index.js';
import { formatCodeInGroups } from '../../utils/tokens.js';

async function queueInvitation({
  centerOverrides = {},
  examOverrides = {},
  name = 'Ana Ruiz',
} = {}) {
  const fixture = await createTestCenter(centerOverrides);
  const { proctor } = fixture;
  const exam = await createTestExam(fixture, examOverrides);
  const rosterPath = `/exams/${exam.id}/candidates`;
  const getCandidate = async () => (await proctor.get(rosterPath)).body.items[0];
  await proctor.post(rosterPath, { candidates: [{ name, email: 'ana@example.com' }] });
  return { proctor, exam, candidate: await getCandidate(), getCandidate };
}

it('mails the place, deadline, code and link as HTML and text', async () => {
  const { candidate } = await queueInvitation();
  const code = formatCodeInGroups((await findRow(candidates, candidate.id)).registrationCode);

  await runJobs();

  const [{ html, text }] = smtpSink.getMessagesTo('ana@example.com');
  const link = `https://invigil.example/register/${code}`;
  for (const expectedText of ['12 Northgate Road', 'Room 2', 'Register by', code, link]) {
    expect(html).toContain(expectedText);
    expect(text).toContain(expectedText);
  }
});

it("states the start in the center's time zone and names the zone", async () => {
  clock.setTime('2027-06-01T00:00:00Z');
  await queueInvitation({
    centerOverrides: { timezone: 'Europe/Athens' },
    examOverrides: { startAt: new Date('2027-06-15T06:00:00Z') },
  });

  await runJobs();

  expect(smtpSink.messages[0].text).toContain('15 June 2027, 09:00 (Athens time, UTC+3)');
});

it('sets the sender as Reply-To', async () => {
  const { proctor } = await queueInvitation();

  await runJobs();

  expect(smtpSink.messages[0].replyTo.text).toBe(proctor.email);
});

it.each([
  ['pending_approval', true],
  ['approved', false],
])('for an exam that is %s, calls the date provisional: %s', async (status, isProvisional) => {
  await queueInvitation({ examOverrides: { status } });

  await runJobs();

  expect(smtpSink.messages[0].text.includes('provisional')).toBe(isProvisional);
});

it('escapes markup in a name', async () => {
  await queueInvitation({ name: '<b>Ana</b>' });

  await runJobs();

  expect(smtpSink.messages[0].html).toContain('Hello &lt;b');
});

it('records an invitation that SMTP accepted', async () => {
  const { getCandidate } = await queueInvitation();

  await runJobs();

  expect(await getCandidate()).toMatchObject({
    invitedAt: clock.now().toISOString(),
    nextReminderAt: null,
    delivery: null,
  });
});

it('sends an invitation once with parallel workers', async () => {
  await queueInvitation();

  await Promise.all([runJobs(), runJobs(), runJobs()]);

  expect(smtpSink.messages).toHaveLength(1);
});

it.each([
  ['server_unavailable', { isAvailable: false }],
  ['recipient_rejected', { rejectedAddresses: ['ana@example.com'] }],
])('shows the failure %s and leaves the candidate uninvited', async (failureReason, sinkState) => {
  const { getCandidate } = await queueInvitation();
  Object.assign(smtpSink, sinkState);

  await runJobs();

  expect(await getCandidate()).toMatchObject({
    invitedAt: null,
    delivery: { kind: 'invitation', status: 'failed', failureReason },
  });
});

it('sends a failed invitation on retry', async () => {
  const { proctor, exam } = await queueInvitation();
  smtpSink.isAvailable = false;
  await runJobs();
  smtpSink.isAvailable = true;

  await proctor.post(`/exams/${exam.id}/mail-retries`);
  await runJobs();

  expect(smtpSink.messages).toMatchObject([{ subject: expect.stringMatching(/^Invitation/) }]);
});

it('does not retry an invitation that is still queued', async () => {
  const { proctor, exam } = await queueInvitation();

  const response = await proctor.post(`/exams/${exam.id}/mail-retries`);

  expect(response.body.queuedCount).toBe(0);
});

it('does not replace a queued invitation with a reminder', async () => {
  const { proctor, exam } = await queueInvitation();

  const response = await proctor.post(`/exams/${exam.id}/reminders`);

  expect(response.body.code).toBe('invitation_not_sent');
});

it('discards mail for a candidate who has registered since it was queued', async () => {
  const { candidate } = await queueInvitation();
  await updateRow(candidates, candidate.id, { registered: true });

  await runJobs();

  expect(smtpSink.messages).toEqual([]);
});

it('discards mail whose registration deadline has passed', async () => {
  const { exam } = await queueInvitation();
  clock.setTime(exam.registrationDeadline);

  await runJobs();

  expect(smtpSink.messages).toEqual([]);
});

it('keeps the new invitation queued when the address changes during a send', async () => {
  const { proctor, candidate, getCandidate } = await queueInvitation();
  vi.spyOn(dependencies.mailer, 'sendMail').mockImplementationOnce(async () => {
    await proctor.patch(`/candidates/${candidate.id}`, { email: 'ana.ruiz@example.com' });
  });

  await runJobs();

  expect(await getCandidate()).toMatchObject({ invitedAt: null, delivery: { status: 'pending' } });
});
