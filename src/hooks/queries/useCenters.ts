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
