import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';
import { MEMORY_ONLY_QUERY } from '../../services/cache/queryClient';
import { useSessionManager } from '../../services/RuntimeProvider';

export function usePasswordStatus(): UseQueryResult<Schemas['PasswordStatus']> {
  return useQuery({
    ...MEMORY_ONLY_QUERY,
    queryKey: ['passwordStatus'],
    queryFn: () => sendRequest('GET /me/password', {}),
  });
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  RequestBody<'PUT /me/password'>
> {
  return useMutation({ mutationFn: body => sendRequest('PUT /me/password', { body }) });
}

export function useDeleteUser(): UseMutationResult<void, Error, void> {
  const { signOut } = useSessionManager();
  return useMutation({ mutationFn: () => sendRequest('DELETE /me', {}), onSuccess: signOut });
}
