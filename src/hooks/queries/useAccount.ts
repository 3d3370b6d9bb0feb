import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';
import { MEMORY_ONLY_QUERY } from '../../services/cache/queryClient';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import { useSessionManager } from '../../services/RuntimeProvider';
import { useCurrentUser } from './useCurrentUser';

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
  const { keyValueStorage } = useDeviceServices();
  const userId = useCurrentUser().id;

  return useMutation({
    mutationFn: () => sendRequest('DELETE /me', {}),
    async onSuccess() {
      await signOut();
      // Sign-out keeps the write queue and drafts, whose storage keys contain `userId`.
      const keys = await keyValueStorage.getAllKeys();
      await keyValueStorage.removeMany(keys.filter(key => key.includes(userId)));
    },
  });
}
