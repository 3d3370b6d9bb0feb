import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import { hasErrorCode } from '../../services/api/RequestError';
import type { RequestBody } from '../../services/api/types';
import { useSessionManager } from '../../services/RuntimeProvider';

export function useSignInWithPassword(): UseMutationResult<
  void,
  Error,
  RequestBody<'POST /auth/login'>
> {
  const { signIn } = useSessionManager();
  return useMutation({
    mutationFn: async body => signIn((await sendRequest('POST /auth/login', { body })).token),
  });
}

export function useSignInWithCode(): UseMutationResult<
  void,
  Error,
  RequestBody<'POST /auth/verify'>
> {
  const { signIn } = useSessionManager();
  return useMutation({
    mutationFn: async body => signIn((await sendRequest('POST /auth/verify', { body })).token),
  });
}

export function useSendSignInCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(email) {
      try {
        await sendRequest('POST /auth/code', { body: { email } });
      } catch (error) {
        // The code that was sent less than a minute ago is still valid.
        if (!hasErrorCode(error, 'code_already_sent')) {
          throw error;
        }
      }
    },
  });
}
