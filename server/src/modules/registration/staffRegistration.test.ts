import { expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import { createTestVoucher, findRow, insertRow } from '../../../test/factories.js';
import { runJobs, smtpSink } from '../../../test/testServer.js';
import { outboxMessages, vouchers } from '../../db/schema/index.js';

function registerCandidate(client, candidate, overrides = {}) {
  return client.post(`/candidates/${candidate.id}/registration`, {
    idDocType: 'id_card',
    idDocLast4: '4821',
    ...overrides,
  });
}

it('registers a candidate after the exam has started', async () => {
  const { proctor, candidate } = await createCandidateFixture({ exam: { status: 'started' } });

  const response = await registerCandidate(proctor, candidate);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ name: 'Ana Ruiz', registered: true, idDocLast4: '4821' });
});

it("redeems the candidate's voucher", async () => {
  const fixture = await createCandidateFixture();
  const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id });

  await registerCandidate(fixture.proctor, fixture.candidate);

  expect(await findRow(vouchers, voucher.id)).toMatchObject({ state: 'redeemed' });
});

it('mails the confirmation', async () => {
  const { proctor, candidate } = await createCandidateFixture();

  await registerCandidate(proctor, candidate);
  await runJobs();

  expect(smtpSink.getMessagesTo(candidate.email)).toMatchObject([
    { subject: 'Registration confirmed: IT Service Essentials' },
  ]);
});

it("names the staff member in the exam's history", async () => {
  const { manager, proctor, exam, candidate } = await createCandidateFixture();

  await registerCandidate(proctor, candidate);

  expect((await manager.get(`/exams/${exam.id}/history`)).body.items).toMatchObject([
    { type: 'candidate_registered', actorName: 'Priya Nair' },
  ]);
});

it('clears a failed invitation', async () => {
  const { proctor, candidate } = await createCandidateFixture();
  await insertRow(outboxMessages, {
    kind: 'invitation',
    candidateId: candidate.id,
    status: 'failed',
  });

  const response = await registerCandidate(proctor, candidate);

  expect(response.body.delivery).toBeNull();
});

it('refuses a candidate who is already registered', async () => {
  const { proctor, candidate } = await createCandidateFixture({ candidate: { registered: true } });

  const response = await registerCandidate(proctor, candidate);

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('Ana Ruiz is already registered.');
});

it('refuses a whole ID number without echoing it', async () => {
  const { proctor, candidate } = await createCandidateFixture();

  const response = await registerCandidate(proctor, candidate, { idDocLast4: 'X98764821' });

  expect(response.status).toBe(422);
  expect(response.text).not.toContain('X98764821');
});

it('refuses a registration after the closeout', async () => {
  const { proctor, candidate } = await createCandidateFixture({ exam: { status: 'closed_out' } });

  const response = await registerCandidate(proctor, candidate);

  expect(response.body.code).toBe('exam_closed_out');
});
