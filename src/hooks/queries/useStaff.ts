import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { refetchMemberships } from './useCenters';

export function useStaff(centerId: string): UseQueryResult<Schemas['StaffList']> {
  return useQuery({
    queryKey: ['staff', centerId],
    queryFn: () => sendRequest('GET /centers/{id}/staff', { path: { id: centerId } }),
  });
}

export function useChangeRole(
  membershipId: string,
): UseMutationResult<Schemas['StaffMember'], Error, Schemas['StaffRole']> {
  return useMutation({
    mutationFn: role =>
      sendRequest('PATCH /memberships/{id}', { path: { id: membershipId }, body: { role } }),
    onSuccess: refetchMemberships,
  });
}

export function useRevokeMembership(
  membershipId: string,
): UseMutationResult<Schemas['StaffMember'], Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST /memberships/{id}/revoke', { path: { id: membershipId } }),
    // A manager who leaves must lose the center's screens before their queries are refetched.
    onSuccess: refetchMemberships,
  });
}
