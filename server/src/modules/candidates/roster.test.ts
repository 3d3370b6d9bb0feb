import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestVoucher,
} from '../../../test/factories.js';

const DETAIL_FIELDS = ['email', 'idDocType', 'idDocLast4'];
const EXAM_DAY_FIELDS = ['seatNumber', 'extraTimeMin', 'voucherCode', 'attendance'];

it.each([
  ['proctor', false, [...DETAIL_FIELDS, ...EXAM_DAY_FIELDS]],
  ['trainer', true, DETAIL_FIELDS],
  ['trainer', false, []],
])(
  'gives a %s, with allowTrainerCandidateDetails %s, the restricted fields %j',
  async (role, allowTrainerCandidateDetails, expectedFields) => {
    const fixture = await createTestCenter({ allowTrainerCandidateDetails });
    const exam = await createTestExam(fixture);
    await createTestCandidate(exam);

    const response = await fixture[role].get(`/exams/${exam.id}/candidates`);

    const [candidate] = response.body.items;
    expect([...DETAIL_FIELDS, ...EXAM_DAY_FIELDS].filter(field => field in candidate)).toEqual(
      expectedFields,
    );
  },
);

it("includes each candidate's voucher", async () => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const candidate = await createTestCandidate(exam);
  await createTestCandidate(exam);
  const voucher = await createTestVoucher(fixture, { candidateId: candidate.id });

  const response = await fixture.manager.get(`/exams/${exam.id}/candidates`);

  expect(response.body.items.map(item => item.voucherCode)).toEqual([voucher.code, null]);
});
