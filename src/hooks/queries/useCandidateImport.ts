import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { MEMORY_ONLY_QUERY } from '../../services/cache/queryClient';
import { useDeviceServices } from '../../services/device/DeviceServicesContext';
import type { LocalFile } from '../../services/device/types';
import { useDebouncedValue } from '../useDebouncedValue';

export interface ListPreview {
  /** While `isPending`, these are the items of an earlier input. */
  items: Schemas['ListPreviewItem'][] | undefined;
  isPending: boolean;
  error: Error | null;
  refetch(): void;
}

/** Has the server parse pasted text or a file, again whenever it or the exam's roster changes. */
export function useListPreview(exam: Schemas['Exam'], input: string | LocalFile): ListPreview {
  const { createUploadFormData } = useDeviceServices();
  const debouncedInput = useDebouncedValue(input);
  const path = { id: exam.id };

  const query = useQuery({
    ...MEMORY_ONLY_QUERY,
    queryKey: ['listPreview', exam.id, exam.candidateCount, debouncedInput],
    queryFn: async () =>
      typeof debouncedInput === 'string'
        ? sendRequest('POST /exams/{id}/candidates/preview', {
            path,
            body: { text: debouncedInput },
          })
        : sendRequest('POST /exams/{id}/candidates/preview-file', {
            path,
            body: await createUploadFormData(debouncedInput),
          }),
    enabled: debouncedInput !== '',
    placeholderData: keepPreviousData,
  });

  const hasInput = input !== '';
  const isCurrent = input === debouncedInput && !query.isPending && !query.isPlaceholderData;
  return {
    items: hasInput ? query.data?.items : undefined,
    isPending: hasInput && !isCurrent,
    error: isCurrent && !query.data ? query.error : null,
    refetch: query.refetch,
  };
}

export function useInviteCandidates(
  examId: string,
): UseMutationResult<Schemas['InvitationBatchResult'], Error, Schemas['InvitationBatch']> {
  return useMutation({
    mutationFn: body => sendRequest('POST /exams/{id}/candidates', { path: { id: examId }, body }),
  });
}
