import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';

export function useUpdateCandidate(
  candidateId: string,
): UseMutationResult<Schemas['Candidate'], Error, RequestBody<'PATCH /candidates/{id}'>> {
  return useMutation({
    mutationFn: body => sendRequest('PATCH /candidates/{id}', { path: { id: candidateId }, body }),
  });
}

export function useRegisterCandidate(
  candidateId: string,
): UseMutationResult<
  Schemas['Candidate'],
  Error,
  RequestBody<'POST /candidates/{id}/registration'>
> {
  return useMutation({
    mutationFn: body =>
      sendRequest('POST /candidates/{id}/registration', { path: { id: candidateId }, body }),
  });
}

export function useRemoveCandidate(candidateId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('DELETE /candidates/{id}', { path: { id: candidateId } }),
  });
}
