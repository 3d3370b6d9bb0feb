import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { createTestCandidate, findRow } from '../../../test/factories.js';
import { anonymousClient, clock, db, runJobs, smtpSink } from '../../../test/testServer.js';
import { candidates, examEvents } from '../../db/schema/index.js';
import { formatCodeInGroups } from '../../utils/tokens.js';
import { consumeMailQuota } from '../candidateMail/mailQuota.js';

const NEW_EMAIL = 'ana.ruiz@example.com';

it('corrects a name without a new code', async () => {
  const { proctor, candidate, candidatePath } = await createCandidateFixture();

  await proctor.patch(candidatePath, { name: 'Ana Ruíz', email: candidate.email.toUpperCase() });

  expect(await findRow(candidates, candidate.id)).toEqual({ ...candidate, name: 'Ana Ruíz' });
});

it("corrects a registered candidate's ID data", async () => {
  const { proctor, candidatePath } = await createCandidateFixture({
    candidate: { registered: true, idDocType: 'passport', idDocLast4: '4821' },
  });

  const response = await proctor.patch(candidatePath, { idDocType: 'id_card', idDocLast4: '77b1' });

  expect(response.body).toMatchObject({ idDocType: 'id_card', idDocLast4: '77B1' });
});

it('records a repeated correction in the history once', async () => {
  const { proctor, exam, candidatePath } = await createCandidateFixture();

  await proctor.patch(candidatePath, { name: 'Ana Ruíz' });
  await proctor.patch(candidatePath, { name: 'Ana Ruíz' });

  expect(await db.select().from(examEvents).where(eq(examEvents.examId, exam.id))).toMatchObject([
    { type: 'candidate_corrected', actorName: 'Priya Nair', subjectName: 'Ana Ruíz' },
  ]);
});

it('invites a changed address with the new code', async () => {
  const { proctor, candidate, candidatePath } = await createCandidateFixture();

  await proctor.patch(candidatePath, { email: NEW_EMAIL });
  await runJobs();

  const { registrationCode } = await findRow(candidates, candidate.id);
  expect(smtpSink.messages).toMatchObject([
    {
      recipients: [NEW_EMAIL],
      text: expect.stringContaining(formatCodeInGroups(registrationCode)),
    },
  ]);
});

it('invalidates the link that the previous address received', async () => {
  const { proctor, candidatePath, registrationPath } = await createCandidateFixture();

  await proctor.patch(candidatePath, { email: NEW_EMAIL });

  expect((await anonymousClient.get(registrationPath)).status).toBe(404);
});

it('resets the reminder limit for a changed address', async () => {
  const { proctor, candidatePath } = await createCandidateFixture({
    candidate: { lastReminderAt: clock.now(), reminderCount: 2 },
  });

  const response = await proctor.patch(candidatePath, { email: NEW_EMAIL });

  expect(response.body).toMatchObject({ nextReminderAt: null, reminderCount: 0 });
});

it('keeps the registration when the address changes', async () => {
  const { proctor, candidatePath } = await createCandidateFixture({
    candidate: { registered: true },
  });

  const response = await proctor.patch(candidatePath, { email: NEW_EMAIL });

  expect(response.body.registered).toBe(true);
});

it('confirms a registration to the changed address', async () => {
  const { proctor, candidatePath } = await createCandidateFixture({
    candidate: { registered: true },
  });

  await proctor.patch(candidatePath, { email: NEW_EMAIL });
  await runJobs();

  expect(smtpSink.messages).toMatchObject([
    { recipients: [NEW_EMAIL], subject: 'Registration confirmed: IT Service Essentials' },
  ]);
});

it('changes an address after the deadline without an invitation', async () => {
  const { proctor, exam, candidatePath } = await createCandidateFixture();
  clock.setTime(exam.registrationDeadline);

  const response = await proctor.patch(candidatePath, { email: NEW_EMAIL });

  expect(response.body).toMatchObject({ email: NEW_EMAIL, invitedAt: null, delivery: null });
});

it.each([false, true])('applies the mail quota when registered is %s', async registered => {
  const { proctor, center, candidatePath } = await createCandidateFixture({
    exam: { status: 'pending_approval' },
    candidate: { registered },
  });
  await consumeMailQuota(db, { userId: proctor.id, centerId: center.id, mailCount: 600 });

  const response = await proctor.patch(candidatePath, { email: NEW_EMAIL });

  expect(response.status).toBe(429);
});

it("refuses another candidate's address", async () => {
  const { proctor, exam, candidatePath } = await createCandidateFixture();
  await createTestCandidate(exam, { name: 'Bo Li', email: NEW_EMAIL });

  const response = await proctor.patch(candidatePath, { email: NEW_EMAIL });

  expect(response.status).toBe(409);
  expect(response.body.details.fieldErrors).toEqual({
    email: 'Bo Li is already on this exam with this address.',
  });
});

it('refuses a correction at the start', async () => {
  const { proctor, exam, candidatePath } = await createCandidateFixture();
  clock.setTime(exam.startAt);

  const response = await proctor.patch(candidatePath, { name: 'Bo Li' });

  expect(response.body.code).toBe('exam_started');
});

it('forbids a trainer to send even an empty correction', async () => {
  const { trainer, candidatePath } = await createCandidateFixture();

  const response = await trainer.patch(candidatePath, {});

  expect(response.status).toBe(403);
});
