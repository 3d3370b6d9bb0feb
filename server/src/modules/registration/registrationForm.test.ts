import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { createTestVoucher, findRow } from '../../../test/factories.js';
import { anonymousClient, clock, logLines, runJobs, smtpSink } from '../../../test/testServer.js';
import { candidates, vouchers } from '../../db/schema/index.js';

const WHOLE_ID_NUMBER = 'X98764821';

function submitForm(registrationPath, overrides = {}) {
  return anonymousClient
    .post(registrationPath)
    .type('form')
    .send({ name: 'Ana María Ruiz', idDocType: 'passport', idDocLast4: ' 048a ', ...overrides });
}

it('stores the confirmed name and the ID data', async () => {
  const { candidate, registrationPath } = await createCandidateFixture();

  await submitForm(registrationPath);

  expect(await findRow(candidates, candidate.id)).toMatchObject({
    name: 'Ana María Ruiz',
    idDocType: 'passport',
    idDocLast4: '048A',
    registered: true,
    registeredAt: clock.now(),
  });
});

it("redeems the candidate's voucher", async () => {
  const fixture = await createCandidateFixture();
  const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id });

  await submitForm(fixture.registrationPath);

  expect(await findRow(vouchers, voucher.id)).toMatchObject({ state: 'redeemed' });
});

it("adds the registration to the exam's history without a staff member", async () => {
  const { manager, exam, registrationPath } = await createCandidateFixture();

  await submitForm(registrationPath);

  expect((await manager.get(`/exams/${exam.id}/history`)).body.items).toMatchObject([
    { type: 'candidate_registered', actorName: null },
  ]);
});

it('mails a confirmation with the exam as a calendar event', async () => {
  clock.setTime('2027-06-01T00:00Z');
  const { candidate, registrationPath } = await createCandidateFixture({
    exam: { startAt: new Date('2027-06-15T06:00Z') },
  });

  await submitForm(registrationPath);
  await runJobs();

  const [attachment] = smtpSink.getMessagesTo(candidate.email)[0].attachments;
  expect(attachment).toMatchObject({ filename: 'exam.ics', contentType: 'text/calendar' });
  expect(String(attachment.content)).toMatch(/DTSTART:20270615T060000Z\s+DTEND:20270615T070000Z/);
});

it("marks a pending exam's confirmation as provisional", async () => {
  const { candidate, registrationPath } = await createCandidateFixture({
    exam: { status: 'pending_approval' },
  });

  await submitForm(registrationPath);
  await runJobs();

  const [message] = smtpSink.getMessagesTo(candidate.email);
  expect(message.text).toContain('provisional');
});

it('mails once when the form is submitted in parallel', async () => {
  const { candidate, registrationPath } = await createCandidateFixture();

  await Promise.all(Array.from({ length: 20 }, () => submitForm(registrationPath).expect(200)));
  await runJobs();

  expect(smtpSink.getMessagesTo(candidate.email)).toHaveLength(1);
});

it('keeps the first registration when the form is submitted again', async () => {
  const { candidate, registrationPath } = await createCandidateFixture();
  await submitForm(registrationPath);

  await submitForm(registrationPath, { name: 'Bo Li' });

  expect(await findRow(candidates, candidate.id)).toMatchObject({ name: 'Ana María Ruiz' });
});

it.each([
  ['name', ' ', 'Enter the full name.'],
  ['name', 'Ana\0', "This text has a character that can't be saved."],
  ['name', ['Ana', 'Bo'], 'Enter the full name.'],
  ['idDocType', undefined, 'Choose an ID document.'],
  ['idDocLast4', '48', 'Enter only the last 4 letters or digits.'],
  ['idDocLast4', 'ß821', 'Enter only the last 4 letters or digits.'],
])('shows an error under %s for %j', async (fieldName, value, expectedMessage) => {
  const { registrationPath } = await createCandidateFixture();

  const response = await submitForm(registrationPath, { [fieldName]: value });

  expect(response.status).toBe(422);
  expect(response.text).toContain(`<p id="${fieldName}-message" class="error">${expectedMessage}`);
});

it('keeps the valid input of a refused form', async () => {
  const { registrationPath } = await createCandidateFixture();

  const response = await submitForm(registrationPath, { idDocLast4: '' });

  expect(response.text).toContain('value="Ana María Ruiz"');
  expect(response.text).toContain('<option selected value="passport">');
});

it('never stores, echoes or logs a whole ID number', async () => {
  const { candidate, registrationPath } = await createCandidateFixture();

  const response = await submitForm(registrationPath, { idDocLast4: WHOLE_ID_NUMBER });

  expect(await findRow(candidates, candidate.id)).toEqual(candidate);
  expect([response.text, ...logLines].join()).not.toContain(WHOLE_ID_NUMBER);
});

it('refuses a form that is submitted at the deadline', async () => {
  const { exam, candidate, registrationPath } = await createCandidateFixture();
  clock.setTime(exam.registrationDeadline);

  const response = await submitForm(registrationPath);

  expect(response.status).toBe(409);
  expect(await findRow(candidates, candidate.id)).toEqual(candidate);
});

it.each(['cancelled', 'rejected', 'started'])('refuses a form for a %s exam', async status => {
  const { candidate, registrationPath } = await createCandidateFixture({ exam: { status } });

  const response = await submitForm(registrationPath);

  expect(response.status).toBe(409);
  expect(await findRow(candidates, candidate.id)).toEqual(candidate);
});

it('refuses a form with an unknown code', async () => {
  const response = await submitForm('/register/ZZZZ-ZZZZ-ZZZZ');

  expect(response.status).toBe(404);
});
