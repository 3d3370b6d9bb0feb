import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { currentUserQuery } from '../../services/cache/queryOptions';
import { useSessionStore } from '../../store/sessionStore';
import { MINUTE_MS } from '../../utils/time';

export const CurrentUserContext = createContext<Schemas['CurrentUser'] | null>(null);

export function useCurrentUserQuery(): UseQueryResult<Schemas['CurrentUser']> {
  const isSignedIn = useSessionStore(state => state.session !== null);
  return useQuery({ ...currentUserQuery, enabled: isSignedIn, refetchInterval: MINUTE_MS });
}

/** Available on every screen of a signed-in user. */
export function useCurrentUser(): Schemas['CurrentUser'] {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a CurrentUserContext provider');
  }
  return user;
}

export function useUpdateDisplayName(): UseMutationResult<Schemas['CurrentUser'], Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: displayName => sendRequest('PATCH /me', { body: { displayName } }),
    onSuccess: user => queryClient.setQueryData(currentUserQuery.queryKey, user),
  });
}
