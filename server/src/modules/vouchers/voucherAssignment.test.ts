import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createCandidateFixture } from '../../../test/candidateFactories.js';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestProduct,
  createTestVoucher,
  findRow,
  insertRow,
} from '../../../test/factories.js';
import { clock, db } from '../../../test/testServer.js';
import { examEvents, memberships, vouchers } from '../../db/schema/index.js';
import { DAY_MS } from '../../utils/time.js';

function assignVoucher(fixture, voucher, candidate = fixture.candidate) {
  return fixture.manager.put(`/vouchers/${voucher.id}/assignment`, { candidateId: candidate.id });
}

function unassignVoucher(fixture, voucher) {
  return fixture.manager.delete(`/vouchers/${voucher.id}/assignment`);
}

function listEvents(exam) {
  return db.select().from(examEvents).where(eq(examEvents.examId, exam.id));
}

function getSortedStatuses(responses) {
  return responses.map(response => response.status).sort();
}

describe('assigning', () => {
  it.each([false, true])('schedules the voucher when registered is %s', async registered => {
    const fixture = await createCandidateFixture();
    const candidate = await createTestCandidate(fixture.exam, { name: 'Bo Li', registered });

    const response = await assignVoucher(fixture, await createTestVoucher(fixture), candidate);

    expect(response.body).toMatchObject({
      state: 'scheduled',
      candidateId: candidate.id,
      assignment: { candidateName: 'Bo Li', examId: fixture.exam.id, canUnassign: true },
    });
  });

  it('accepts a retry and records one event', async () => {
    const fixture = await createCandidateFixture();
    const voucher = await createTestVoucher(fixture);
    await assignVoucher(fixture, voucher);

    const response = await assignVoucher(fixture, voucher);

    expect(response.status).toBe(200);
    expect(await listEvents(fixture.exam)).toMatchObject([
      { type: 'vouchers_assigned', subjectName: 'Ana Ruiz' },
    ]);
  });

  it('refuses a voucher for another product', async () => {
    const fixture = await createCandidateFixture();
    const voucher = await createTestVoucher(fixture, { productId: (await createTestProduct()).id });

    const response = await assignVoucher(fixture, voucher);

    expect(response.status).toBe(422);
    expect(response.body.message).toBe("This voucher isn't for IT Service Essentials.");
  });

  it('refuses a voucher that another candidate has', async () => {
    const fixture = await createCandidateFixture();
    const otherCandidate = await createTestCandidate(fixture.exam);
    const voucher = await createTestVoucher(fixture, { candidateId: otherCandidate.id });

    const response = await assignVoucher(fixture, voucher);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('voucher_not_available');
  });

  it('refuses a second voucher for a candidate', async () => {
    const fixture = await createCandidateFixture();
    await createTestVoucher(fixture, { candidateId: fixture.candidate.id });

    const response = await assignVoucher(fixture, await createTestVoucher(fixture));

    expect(response.status).toBe(409);
    expect(response.body.message).toBe('Ana Ruiz already has a voucher.');
  });

  it('accepts an exam on the last valid local date, which is the next day in UTC', async () => {
    clock.setTime('2027-06-20T00:00Z');
    const fixture = await createCandidateFixture({
      exam: { startAt: new Date('2027-07-01T02:00Z') },
      center: { timezone: 'America/Los_Angeles' },
    });
    const voucher = await createTestVoucher(fixture, { expiresAt: '2027-06-30' });

    const response = await assignVoucher(fixture, voucher);

    expect(response.body).toMatchObject({ state: 'scheduled', expiresAt: '2027-06-30' });
  });

  it('refuses an exam after the last valid local date, which is the same day in UTC', async () => {
    clock.setTime('2027-06-20T00:00Z');
    const fixture = await createCandidateFixture({
      exam: { startAt: new Date('2027-06-30T22:00Z') },
      center: { timezone: 'Pacific/Auckland' },
    });
    const voucher = await createTestVoucher(fixture, { expiresAt: '2027-06-30' });

    const response = await assignVoucher(fixture, voucher);

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('30 June 2027');
  });

  it.each([
    ['closed_out', 'exam_closed_out'],
    ['cancelled', 'exam_cancelled'],
    ['rejected', 'exam_rejected'],
  ])('refuses an exam that is %s', async (status, expectedCode) => {
    const fixture = await createCandidateFixture({ exam: { status } });

    const response = await assignVoucher(fixture, await createTestVoucher(fixture));

    expect(response.body.code).toBe(expectedCode);
  });

  it("refuses a candidate of the manager's other center", async () => {
    const fixture = await createTestCenter();
    const other = await createCandidateFixture({ exam: { productId: fixture.product.id } });
    await insertRow(memberships, {
      centerId: other.center.id,
      userId: fixture.manager.id,
      role: 'manager',
    });

    const response = await assignVoucher(
      fixture,
      await createTestVoucher(fixture),
      other.candidate,
    );

    expect(response.status).toBe(404);
  });

  it('gives a voucher one candidate under 50 parallel requests', async () => {
    const fixture = await createTestCenter();
    const voucher = await createTestVoucher(fixture);
    const candidates = [];
    for (let index = 1; index <= 50; index++) {
      const exam = await createTestExam(fixture, { startAt: clock.getTimeAfter(index * DAY_MS) });
      candidates.push(await createTestCandidate(exam));
    }

    const responses = await Promise.all(
      candidates.map(candidate => assignVoucher(fixture, voucher, candidate)),
    );

    expect(getSortedStatuses(responses)).toEqual([200, ...Array(49).fill(409)]);
  });

  it('gives a candidate one voucher under 50 parallel requests', async () => {
    const fixture = await createCandidateFixture();
    const centerVouchers = await Promise.all(
      Array.from({ length: 50 }, () => createTestVoucher(fixture)),
    );

    const responses = await Promise.all(
      centerVouchers.map(voucher => assignVoucher(fixture, voucher)),
    );

    expect(getSortedStatuses(responses)).toEqual([200, ...Array(49).fill(409)]);
  });
});

describe('unassigning', () => {
  it.each(['scheduled', 'redeemed'])('releases a %s voucher before the start', async state => {
    const fixture = await createCandidateFixture();
    const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id, state });

    const response = await unassignVoucher(fixture, voucher);

    expect(response.body).toMatchObject({
      state: 'not_scheduled',
      candidateId: null,
      assignment: null,
    });
  });

  it('records one event under parallel requests', async () => {
    const fixture = await createCandidateFixture();
    const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id });

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => unassignVoucher(fixture, voucher)),
    );

    expect(getSortedStatuses(responses)).toEqual(Array(5).fill(200));
    expect(await listEvents(fixture.exam)).toMatchObject([{ type: 'voucher_unassigned' }]);
  });

  it('is refused from the start of the exam', async () => {
    const fixture = await createCandidateFixture();
    const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id });
    clock.setTime(fixture.exam.startAt);

    const response = await unassignVoucher(fixture, voucher);

    expect(response.body.code).toBe('exam_started');
    expect(await findRow(vouchers, voucher.id)).toEqual(voucher);
  });

  it('is not offered from the start of the exam', async () => {
    const fixture = await createCandidateFixture();
    const voucher = await createTestVoucher(fixture, { candidateId: fixture.candidate.id });
    clock.setTime(fixture.exam.startAt);

    const response = await fixture.manager.get(`/vouchers/${voucher.id}`);

    expect(response.body.assignment.canUnassign).toBe(false);
  });
});
