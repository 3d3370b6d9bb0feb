import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export function useMaterials(examId: string): UseQueryResult<Schemas['Material'][]> {
  return useQuery({
    queryKey: ['materials', examId],
    queryFn: async () =>
      (await sendRequest('GET /exams/{id}/materials', { path: { id: examId } })).items,
  });
}
