import {
  keepPreviousData,
  partialMatchKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { CURSOR_PAGINATION, flattenPages } from '../../services/cache/pagination';
import { MEMORY_ONLY_QUERY } from '../../services/cache/queryClient';
import { usePollingInterval } from '../usePollingInterval';

const POLLING_INTERVAL_MS = 30_000;
const SEARCH_QUERY = { ...MEMORY_ONLY_QUERY, placeholderData: keepPreviousData };

export type VoucherListQuery = UseInfiniteQueryResult<Schemas['Voucher'][]>;

export function useVoucherList(
  centerId: string,
  state: Schemas['VoucherState'],
  search: string,
): VoucherListQuery {
  const listKey = ['voucherList', centerId, state];
  return useInfiniteQuery({
    queryKey: [...listKey, search],
    queryFn: ({ pageParam }) =>
      sendRequest('GET /centers/{id}/vouchers', {
        path: { id: centerId },
        query: { state, search, cursor: pageParam },
      }),
    ...CURSOR_PAGINATION,
    ...(search !== '' && MEMORY_ONLY_QUERY),
    // Results stay while the search changes, but never appear under another center or state.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && partialMatchKey(previousQuery.queryKey, listKey) ? previousData : undefined,
    select: flattenPages,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
}

export function useExpiringVouchers(centerId: string): VoucherListQuery {
  return useInfiniteQuery({
    queryKey: ['expiringVouchers', centerId],
    queryFn: ({ pageParam }) =>
      sendRequest('GET /centers/{id}/expiring-vouchers', {
        path: { id: centerId },
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useVoucherCounts(
  centerId: string,
  search = '',
): UseQueryResult<Schemas['VoucherCounts']> {
  return useQuery({
    queryKey: ['voucherCounts', centerId, search],
    queryFn: () =>
      sendRequest('GET /centers/{id}/voucher-counts', {
        path: { id: centerId },
        query: { search },
      }),
    ...(search !== '' && SEARCH_QUERY),
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
}

export function useVoucher(voucherId: string): UseQueryResult<Schemas['Voucher']> {
  return useQuery({
    queryKey: ['voucher', voucherId],
    queryFn: () => sendRequest('GET /vouchers/{id}', { path: { id: voucherId } }),
    ...MEMORY_ONLY_QUERY,
  });
}

export function useEligibleCandidates(
  voucherId: string,
  search: string,
): UseInfiniteQueryResult<Schemas['EligibleCandidate'][]> {
  return useInfiniteQuery({
    queryKey: ['eligibleCandidates', voucherId, search],
    queryFn: ({ pageParam }) =>
      sendRequest('GET /vouchers/{id}/eligible-candidates', {
        path: { id: voucherId },
        query: { search, cursor: pageParam },
      }),
    ...CURSOR_PAGINATION,
    ...SEARCH_QUERY,
    select: flattenPages,
  });
}

/** `isEnabled` must be false for a viewer without the exam's `assignVouchers` action. */
export function useVoucherAvailability(
  examId: string,
  isEnabled: boolean,
): UseQueryResult<Schemas['VoucherAvailability']> {
  return useQuery({
    queryKey: ['voucherAvailability', examId],
    queryFn: () => sendRequest('GET /exams/{id}/voucher-availability', { path: { id: examId } }),
    enabled: isEnabled,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
}
