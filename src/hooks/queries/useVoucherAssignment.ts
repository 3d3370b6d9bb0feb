import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';

export function useAssignVoucher(
  voucherId: string,
): UseMutationResult<Schemas['Voucher'], Error, string> {
  return useMutation({
    mutationFn: candidateId =>
      sendRequest('PUT /vouchers/{id}/assignment', {
        path: { id: voucherId },
        body: { candidateId },
      }),
  });
}

export function useUnassignVoucher(
  voucherId: string,
): UseMutationResult<Schemas['Voucher'], Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('DELETE /vouchers/{id}/assignment', { path: { id: voucherId } }),
  });
}

export function useAssignExamVouchers(
  examId: string,
): UseMutationResult<
  Schemas['BulkAssignmentResult'],
  Error,
  RequestBody<'POST /exams/{id}/voucher-assignments'>
> {
  return useMutation({
    mutationFn: body =>
      sendRequest('POST /exams/{id}/voucher-assignments', { path: { id: examId }, body }),
  });
}
