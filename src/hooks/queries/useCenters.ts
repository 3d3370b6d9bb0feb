import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';
import { queryClient } from '../../services/cache/queryClient';
import { currentUserQuery } from '../../services/cache/queryOptions';

type Membership = Schemas['Membership'];

function updateCachedMemberships(update: (memberships: Membership[]) => Membership[]): void {
  queryClient.setQueryData(
    currentUserQuery.queryKey,
    user => user && { ...user, memberships: update(user.memberships) },
  );
}

function removeCachedMembership(centerId: string): void {
  updateCachedMemberships(memberships =>
    memberships.filter(membership => membership.centerId !== centerId),
  );
}

/** As `onSuccess`, it delays a mutation's result until the user's memberships are current. */
export function refetchMemberships(): Promise<void> {
  return queryClient.invalidateQueries(currentUserQuery);
}

export function useCreateCenter(): UseMutationResult<
  Schemas['TestCenter'],
  Error,
  RequestBody<'POST /centers'>
> {
  return useMutation({
    mutationFn: body => sendRequest('POST /centers', { body }),
    onSuccess: refetchMemberships,
  });
}

export function useUpdateCenter(
  centerId: string,
): UseMutationResult<Schemas['TestCenter'], Error, RequestBody<'PATCH /centers/{id}'>> {
  return useMutation({
    mutationFn: body => sendRequest('PATCH /centers/{id}', { path: { id: centerId }, body }),
    onSuccess: center =>
      updateCachedMemberships(memberships =>
        memberships.map(membership =>
          membership.centerId === center.id ? { ...membership, center } : membership,
        ),
      ),
  });
}

export function useDeleteCenter(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => sendRequest('DELETE /centers/{id}', { path: { id } }),
    onSuccess: (_, centerId) => removeCachedMembership(centerId),
  });
}
