import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export function useStaff(centerId: string): UseQueryResult<Schemas['StaffList']> {
  return useQuery({
    queryKey: ['staff', centerId],
    queryFn: () => sendRequest('GET /centers/{id}/staff', { path: { id: centerId } }),
  });
}
