import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestProduct,
  createTestVoucher,
} from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { examStatus } from '../../db/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { HOUR_MS } from '../../utils/time.js';

async function listCandidates(fixture, voucher, query = {}) {
  const path = `/vouchers/${voucher.id}/eligible-candidates`;
  return (await fixture.manager.get(path).query(query)).body;
}

it.each(examStatus.enumValues.flatMap(status => [-1, 1].map(hourCount => [status, hourCount])))(
  'agrees with the assignment for a %s exam that starts in %i h',
  async (status, hourCount) => {
    const fixture = await createTestCenter();
    const startAt = clock.getTimeAfter(hourCount * HOUR_MS);
    const candidate = await createTestCandidate(await createTestExam(fixture, { status, startAt }));
    const voucher = await createTestVoucher(fixture);

    const { items } = await listCandidates(fixture, voucher);

    const assignment = await fixture.manager.put(`/vouchers/${voucher.id}/assignment`, {
      candidateId: candidate.id,
    });
    expect(items).toHaveLength(assignment.ok ? 1 : 0);
  },
);

it('omits a candidate who has a voucher', async () => {
  const fixture = await createTestCenter();
  const candidate = await createTestCandidate(await createTestExam(fixture));
  await createTestVoucher(fixture, { candidateId: candidate.id });

  const { items } = await listCandidates(fixture, await createTestVoucher(fixture));

  expect(items).toEqual([]);
});

it('omits exams of other products and centers', async () => {
  const fixture = await createTestCenter();
  const otherProduct = await createTestProduct();
  const otherCenter = await createTestCenter();
  await createTestCandidate(await createTestExam(fixture, { productId: otherProduct.id }));
  await createTestCandidate(await createTestExam(otherCenter, { productId: fixture.product.id }));

  const { items } = await listCandidates(fixture, await createTestVoucher(fixture));

  expect(items).toEqual([]);
});

it('omits exams after the last valid local date', async () => {
  clock.setTime('2027-06-20T00:00Z');
  const fixture = await createTestCenter({ timezone: 'America/Los_Angeles' });
  const lastExam = await createTestExam(fixture, { startAt: new Date('2027-06-30T23:00-07:00') });
  const laterExam = await createTestExam(fixture, { startAt: new Date('2027-07-01T00:00-07:00') });
  await createTestCandidate(lastExam);
  await createTestCandidate(laterExam);
  const voucher = await createTestVoucher(fixture, { expiresAt: '2027-06-30' });

  const { items } = await listCandidates(fixture, voucher);

  expect(items).toMatchObject([{ examId: lastExam.id }]);
});

it.each(['diaz', 'ines@'])('finds a candidate by "%s"', async search => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await createTestCandidate(exam);
  await createTestCandidate(exam, { name: 'Inés Díaz', email: 'ines@example.com' });

  const { items } = await listCandidates(fixture, await createTestVoucher(fixture), { search });

  expect(items).toMatchObject([{ name: 'Inés Díaz' }]);
});

it('continues by name on the next page', async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const voucher = await createTestVoucher(fixture);
  await createTestCandidate(exam, { name: 'Zainab Ali' });
  for (let index = 0; index < PAGE_SIZE; index++) {
    await createTestCandidate(exam);
  }
  const { nextCursor } = await listCandidates(fixture, voucher);

  const secondPage = await listCandidates(fixture, voucher, { cursor: nextCursor });

  expect(secondPage).toMatchObject({ items: [{ name: 'Zainab Ali' }], nextCursor: null });
});
