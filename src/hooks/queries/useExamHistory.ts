import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export function useExamHistory(examId: string): UseQueryResult<Schemas['HistoryEntry'][]> {
  return useQuery({
    queryKey: ['examHistory', examId],
    queryFn: async () =>
      (await sendRequest('GET /exams/{id}/history', { path: { id: examId } })).items,
  });
}
