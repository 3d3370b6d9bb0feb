import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestProduct,
  createTestVoucher,
  findRow,
} from '../../../test/factories.js';
import { clock, db } from '../../../test/testServer.js';
import { examEvents, vouchers } from '../../db/schema/index.js';
import { DAY_MS } from '../../utils/time.js';

async function createExamWithCandidates(fixture, candidateCount, overrides = {}) {
  const exam = await createTestExam(fixture, overrides);
  for (let index = 0; index < candidateCount; index++) {
    await createTestCandidate(exam);
  }
  return exam;
}

function createVouchers(fixture, voucherCount) {
  return Promise.all(Array.from({ length: voucherCount }, () => createTestVoucher(fixture)));
}

function assignVouchers(fixture, exam, body = {}) {
  return fixture.manager.post(`/exams/${exam.id}/voucher-assignments`, body);
}

beforeEach(() => clock.setTime('2027-03-01T09:00Z'));

it('assigns the voucher with the earliest expiry that is valid on the exam date', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 1, {
    startAt: new Date('2027-03-08T09:00Z'),
  });
  await createTestVoucher(fixture, { expiresAt: '2027-03-09' });
  await createTestVoucher(fixture, { expiresAt: '2027-03-07' });
  const expectedVoucher = await createTestVoucher(fixture, { expiresAt: '2027-03-08' });

  const response = await assignVouchers(fixture, exam);

  expect(response.body).toEqual({ assignedCount: 1, shortfallCount: 0 });
  expect((await findRow(vouchers, expectedVoucher.id)).state).toBe('scheduled');
});

it('reports the candidates for whom no voucher is left', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 5);
  await createVouchers(fixture, 2);

  const response = await assignVouchers(fixture, exam);

  expect(response.body).toEqual({ assignedCount: 2, shortfallCount: 3 });
});

it('ignores vouchers of other products and centers', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 1);
  await createTestVoucher(fixture, { productId: (await createTestProduct()).id });
  await createTestVoucher(await createTestCenter(), { productId: fixture.product.id });

  const response = await assignVouchers(fixture, exam);

  expect(response.body).toEqual({ assignedCount: 0, shortfallCount: 1 });
});

it('assigns only to the given candidates', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 2);
  const candidate = await createTestCandidate(exam);
  const voucher = await createTestVoucher(fixture);

  const response = await assignVouchers(fixture, exam, { candidateIds: [candidate.id] });

  expect(response.body.shortfallCount).toBe(0);
  expect((await findRow(vouchers, voucher.id)).candidateId).toBe(candidate.id);
});

it('changes nothing when it is repeated', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 2);
  await createVouchers(fixture, 4);
  await assignVouchers(fixture, exam);

  const response = await assignVouchers(fixture, exam);

  expect(response.body).toEqual({ assignedCount: 0, shortfallCount: 0 });
  expect(await db.select().from(examEvents).where(eq(examEvents.examId, exam.id))).toMatchObject([
    { type: 'vouchers_assigned', itemCount: 2 },
  ]);
});

it('assigns each voucher once when exams request them in parallel', async () => {
  const fixture = await createTestCenter();
  await createVouchers(fixture, 20);
  const exams = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(dayCount =>
      createExamWithCandidates(fixture, 4, { startAt: clock.getTimeAfter(dayCount * DAY_MS) }),
    ),
  );

  const responses = await Promise.all(exams.map(exam => assignVouchers(fixture, exam)));

  expect(responses.map(({ body }) => body.assignedCount).sort()).toEqual([0, 4, 4, 4, 4, 4]);
});

it('refuses an exam that is closed out', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 1, { status: 'closed_out' });

  const response = await assignVouchers(fixture, exam);

  expect(response.body.code).toBe('exam_closed_out');
});

it('counts the available vouchers and the candidates without one', async () => {
  const fixture = await createTestCenter();
  const exam = await createExamWithCandidates(fixture, 3);
  await createVouchers(fixture, 2);
  await createTestVoucher(fixture, { expiresAt: '2027-03-02' });
  await createTestVoucher(fixture, { candidateId: (await createTestCandidate(exam)).id });

  const response = await fixture.manager.get(`/exams/${exam.id}/voucher-availability`);

  expect(response.body).toEqual({ availableCount: 2, requiredCount: 3 });
});
