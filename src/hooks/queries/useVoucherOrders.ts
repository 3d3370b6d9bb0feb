import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { RequestBody, Schemas } from '../../services/api/types';
import { CURSOR_PAGINATION, flattenPages } from '../../services/cache/pagination';
import { usePollingInterval } from '../usePollingInterval';

const POLLING_INTERVAL_MS = 10_000;

export function useVoucherOrders(
  centerId: string,
): UseInfiniteQueryResult<Schemas['VoucherOrder'][]> {
  return useInfiniteQuery({
    queryKey: ['voucherOrders', centerId],
    queryFn: ({ pageParam }) =>
      sendRequest('GET /centers/{id}/voucher-orders', {
        path: { id: centerId },
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
}

export function useCreateVoucherOrder(
  centerId: string,
): UseMutationResult<
  Schemas['VoucherOrder'],
  Error,
  RequestBody<'POST /centers/{id}/voucher-orders'>
> {
  return useMutation({
    mutationFn: body =>
      sendRequest('POST /centers/{id}/voucher-orders', { path: { id: centerId }, body }),
  });
}
