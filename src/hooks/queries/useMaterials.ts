import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../../services/api/types';
import { examQueries } from '../../services/cache/queryOptions';

export function useMaterials(examId: string): UseQueryResult<Schemas['Material'][]> {
  return useQuery(examQueries.createMaterials(examId));
}
