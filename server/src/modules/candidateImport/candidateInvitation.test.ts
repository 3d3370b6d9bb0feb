import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestRoom,
  createTestVoucher,
  createUniqueEmail,
} from '../../../test/factories.js';
import { clock, smtpSink } from '../../../test/testServer.js';

function createInvitees(count) {
  return Array.from({ length: count }, () => ({ name: 'Bo Li', email: createUniqueEmail() }));
}

function inviteCandidates(user, exam, candidates, options = {}) {
  return user.post(`/exams/${exam.id}/candidates`, { candidates, ...options });
}

async function listRoster(user, exam) {
  return (await user.get(`/exams/${exam.id}/candidates`)).body.items;
}

it.each(['manager', 'proctor', 'trainer'])('lets a %s invite a candidate', async role => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  const response = await inviteCandidates(fixture[role], exam, createInvitees(1));

  expect(response.status).toBe(202);
  expect(response.body.items).toMatchObject([
    { name: 'Bo Li', invitedAt: null, delivery: { kind: 'invitation', status: 'pending' } },
  ]);
});

it('gives new candidates the lowest free seats', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await createTestCandidate(exam, { seatNumber: 2 });
  await createTestCandidate(exam, { seatNumber: 4 });

  const response = await inviteCandidates(fixture.proctor, exam, createInvitees(3));

  expect(response.body.items.map(item => item.seatNumber)).toEqual([1, 3, 5]);
});

it('skips repeated and already invited addresses, ignoring case', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await createTestCandidate(exam, { email: 'ana@example.com' });

  const response = await inviteCandidates(fixture.proctor, exam, [
    { name: 'Ana Ruiz', email: ' Ana@Example.com' },
    { name: 'Bo Li', email: 'bo@example.com' },
    { name: 'Bo Li', email: 'BO@example.com' },
  ]);

  expect(response.body).toMatchObject({ items: [{ email: 'bo@example.com' }], skippedCount: 2 });
});

it('does not tell a trainer whose address a skipped one is', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const { email } = await createTestCandidate(exam);

  const response = await inviteCandidates(fixture.trainer, exam, [{ name: 'Bo Li', email }]);

  expect(response.body).toEqual({ items: [], skippedCount: 1 });
});

it('refuses a whole batch over capacity, stating the free seats', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await createTestCandidate(exam);

  const response = await inviteCandidates(fixture.proctor, exam, createInvitees(20));

  expect(response.status).toBe(409);
  expect(response.body.message).toContain('19 free seats');
  expect(await listRoster(fixture.proctor, exam)).toHaveLength(1);
});

it('fills a 20-seat room with 20 candidates under 50 parallel requests', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  const responses = await Promise.all(
    createInvitees(50).map(invitee => inviteCandidates(fixture.proctor, exam, [invitee])),
  );

  expect(responses.filter(response => response.status === 409)).toHaveLength(30);
  expect(await listRoster(fixture.proctor, exam)).toHaveLength(20);
});

it('invites 500 candidates without waiting for SMTP', async () => {
  const fixture = await createTestCenter();
  const hall = await createTestRoom(fixture.venue, { capacity: 500 });
  const exam = await createTestExam(fixture, { roomId: hall.id });

  const response = await inviteCandidates(fixture.proctor, exam, createInvitees(500));

  expect(response.body.items).toHaveLength(500);
  expect(smtpSink.messages).toEqual([]);
});

it('refuses invitations at the registration deadline', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  clock.setTime(exam.registrationDeadline);

  const response = await inviteCandidates(fixture.proctor, exam, createInvitees(1));

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('Registration closed');
});

it('assigns vouchers to the new candidates only, and reports the shortfall', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await createTestCandidate(exam);
  const voucher = await createTestVoucher(fixture);

  const response = await inviteCandidates(fixture.manager, exam, createInvitees(2), {
    assignVouchers: true,
  });

  expect(response.body).toMatchObject({
    items: [{ voucherCode: voucher.code }, { voucherCode: null }],
    vouchers: { assignedCount: 1, shortfallCount: 1 },
  });
});

it('forbids a proctor to assign vouchers while inviting', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);

  const response = await inviteCandidates(fixture.proctor, exam, createInvitees(1), {
    assignVouchers: true,
  });

  expect(response.status).toBe(403);
});
