import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';
import { MEMORY_ONLY_QUERY } from '../../services/cache/queryClient';
import { refetchMemberships } from './useCenters';

export function useInviteStaff(
  centerId: string,
): UseMutationResult<Schemas['Invitation'], Error, RequestBody<'POST /centers/{id}/invitations'>> {
  return useMutation({
    mutationFn: body =>
      sendRequest('POST /centers/{id}/invitations', { path: { id: centerId }, body }),
  });
}

export function useResendStaffInvitation(
  invitationId: string,
): UseMutationResult<Schemas['Invitation'], Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST /invitations/{id}/resend', { path: { id: invitationId } }),
  });
}

export function useWithdrawInvitation(invitationId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('DELETE /invitations/{id}', { path: { id: invitationId } }),
  });
}

export function useReceivedInvitation(
  reference: { invitationId: string } | { token: string },
): UseQueryResult<Schemas['ReceivedInvitation']> {
  return useQuery({
    queryKey: ['receivedInvitation', reference],
    queryFn: () =>
      'token' in reference
        ? sendRequest('GET /invitation-tokens/{token}', { path: reference })
        : sendRequest('GET /invitations/{id}', { path: { id: reference.invitationId } }),
    ...MEMORY_ONLY_QUERY,
  });
}

export function useAcceptInvitation(
  invitationId: string,
): UseMutationResult<Schemas['ReceivedInvitation'], Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST /invitations/{id}/accept', { path: { id: invitationId } }),
    onSuccess: refetchMemberships,
  });
}

export function useDeclineInvitation(
  invitationId: string,
): UseMutationResult<Schemas['ReceivedInvitation'], Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST /invitations/{id}/decline', { path: { id: invitationId } }),
  });
}
