import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export function useProducts(): UseQueryResult<Schemas['ExamProduct'][]> {
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => (await sendRequest('GET /products', {})).items,
  });
}
