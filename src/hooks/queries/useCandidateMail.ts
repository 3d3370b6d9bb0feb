import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { useRoster } from './useRoster';

const DELIVERY_POLLING_INTERVAL_MS = 1000;

/** Without `candidateIds`, the mutation applies to every non-registered candidate. */
type MailMutation = UseMutationResult<Schemas['QueuedMail'], Error, { candidateIds?: string[] }>;

export function useSendReminders(examId: string): MailMutation {
  return useMutation({
    mutationFn: body => sendRequest('POST /exams/{id}/reminders', { path: { id: examId }, body }),
  });
}

export function useRetryFailedMail(examId: string): MailMutation {
  return useMutation({
    mutationFn: body =>
      sendRequest('POST /exams/{id}/mail-retries', { path: { id: examId }, body }),
  });
}

/** Refetches the roster more often while `isMailPending`. */
export function useDeliveryPolling(examId: string, isMailPending: boolean): void {
  useRoster(examId, isMailPending ? DELIVERY_POLLING_INTERVAL_MS : undefined);
}
