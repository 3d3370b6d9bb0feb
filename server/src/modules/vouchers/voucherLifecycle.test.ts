import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestVoucher,
  findRow,
  updateRow,
} from '../../../test/factories.js';
import { db } from '../../../test/testServer.js';
import { runInTransaction } from '../../db/client.js';
import { candidates, vouchers } from '../../db/schema/index.js';
import { finalizeExamVouchers, refinalizeCandidateVoucher } from './voucherLifecycle.js';

async function finalizeScheduledVoucher(candidateOverrides) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'closed_out' });
  const candidate = await createTestCandidate(exam, candidateOverrides);
  const voucher = await createTestVoucher(fixture, { candidateId: candidate.id });
  await runInTransaction(db, tx => finalizeExamVouchers(tx, exam.id));
  return { fixture, candidate, voucher };
}

async function correctAttendance(candidate, attendance) {
  await updateRow(candidates, candidate.id, { attendance });
  await runInTransaction(db, tx => refinalizeCandidateVoucher(tx, candidate.id));
}

it.each([
  [{ registered: true, attendance: 'present' }, 'redeemed'],
  [{ registered: true, attendance: 'absent' }, 'redeemed'],
  [{ registered: false, attendance: 'present' }, 'redeemed'],
  [{ registered: false, attendance: 'absent' }, 'not_scheduled'],
])('finalizes the voucher of %j as %s', async (candidateOverrides, expectedState) => {
  const { voucher } = await finalizeScheduledVoucher(candidateOverrides);

  expect((await findRow(vouchers, voucher.id)).state).toBe(expectedState);
});

it.each([
  [{ registered: false, attendance: 'absent' }, 'present', 'redeemed'],
  [{ registered: false, attendance: 'present' }, 'absent', 'not_scheduled'],
  [{ registered: true, attendance: 'present' }, 'absent', 'redeemed'],
])(
  'after %j is corrected to %s, the voucher is %s',
  async (candidateOverrides, attendance, expectedState) => {
    const { candidate, voucher } = await finalizeScheduledVoucher(candidateOverrides);

    await correctAttendance(candidate, attendance);

    expect((await findRow(vouchers, voucher.id)).state).toBe(expectedState);
  },
);

it('leaves a released voucher with the candidate who received it since', async () => {
  const { fixture, candidate, voucher } = await finalizeScheduledVoucher({ attendance: 'absent' });
  const otherCandidate = await createTestCandidate(await createTestExam(fixture));
  const assignment = { state: 'scheduled', candidateId: otherCandidate.id };
  await updateRow(vouchers, voucher.id, assignment);

  await correctAttendance(candidate, 'present');

  expect(await findRow(vouchers, voucher.id)).toMatchObject(assignment);
});
