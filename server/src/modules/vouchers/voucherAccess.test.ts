import { describe, expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestVoucher,
} from '../../../test/factories.js';

async function sendRequest(fixture, user, method, pathTemplate) {
  const exam = await createTestExam(fixture);
  const candidate = await createTestCandidate(exam);
  const voucher = await createTestVoucher(fixture);
  const path = pathTemplate
    .replace(':centerId', fixture.center.id)
    .replace(':examId', exam.id)
    .replace(':voucherId', voucher.id);
  const body = { candidateId: candidate.id, productId: fixture.product.id, quantity: 1 };
  return user[method](path, ['post', 'put'].includes(method) ? body : undefined);
}

describe.each([
  ['get', '/centers/:centerId/vouchers'],
  ['get', '/centers/:centerId/expiring-vouchers'],
  ['get', '/centers/:centerId/voucher-counts'],
  ['get', '/centers/:centerId/voucher-orders'],
  ['post', '/centers/:centerId/voucher-orders'],
  ['get', '/vouchers/:voucherId'],
  ['get', '/vouchers/:voucherId/eligible-candidates'],
  ['put', '/vouchers/:voucherId/assignment'],
  ['delete', '/vouchers/:voucherId/assignment'],
  ['get', '/exams/:examId/voucher-availability'],
  ['post', '/exams/:examId/voucher-assignments'],
])('%s %s', (method, pathTemplate) => {
  it.each(['proctor', 'trainer'])('gives a %s 403', async role => {
    const fixture = await createTestCenter();

    const response = await sendRequest(fixture, fixture[role], method, pathTemplate);

    expect(response.status).toBe(403);
  });

  it("gives another center's manager 404", async () => {
    const { manager } = await createTestCenter();

    const response = await sendRequest(await createTestCenter(), manager, method, pathTemplate);

    expect(response.status).toBe(404);
  });
});
