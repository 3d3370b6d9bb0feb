import type { Schemas } from '../../../src/services/api/types';
import { getActionState } from '../../../src/utils/actionWindows';
import type { CoreData } from '../coreData';
import { findById } from '../errors';
import type { FakeData } from '../fakeData';
import { listRoster } from './examHandlers';

type Voucher = Schemas['Voucher'];

export function storeAssignment(data: CoreData, voucher: Voucher, candidateId: string): Voucher {
  const candidate = findById(data.candidates, candidateId);
  const exam = findById(data.exams, candidate.examId);
  candidate.voucherId = voucher.id;
  candidate.voucherCode = voucher.code;
  voucher.state = 'scheduled';
  voucher.candidateId = candidateId;
  voucher.assignment = {
    candidateName: candidate.name,
    examId: exam.id,
    examStartAt: exam.startAt,
    canUnassign: !getActionState(exam, 'unassignVouchers', Date.now()).isDisabled,
  };
  return voucher;
}

export function listAvailableVouchers(data: FakeData, examId: string): Voucher[] {
  const { productId } = findById(data.exams, examId);
  return data.vouchers.filter(voucher => voucher.productId === productId && !voucher.assignment);
}

export function listCandidatesWithoutVoucher(
  data: CoreData,
  examId: string,
): Schemas['Candidate'][] {
  return listRoster(data, examId).filter(candidate => !candidate.voucherId);
}

export function storeExamAssignments(
  data: FakeData,
  examId: string,
  candidateIds?: string[],
): Schemas['BulkAssignmentResult'] {
  const vouchers = listAvailableVouchers(data, examId);
  const recipientIds =
    candidateIds ?? listCandidatesWithoutVoucher(data, examId).map(({ id }) => id);
  recipientIds.forEach((candidateId, index) => {
    const voucher = vouchers[index];
    if (voucher) {
      storeAssignment(data, voucher, candidateId);
    }
  });
  const assignedCount = Math.min(vouchers.length, recipientIds.length);
  return { assignedCount, shortfallCount: recipientIds.length - assignedCount };
}
