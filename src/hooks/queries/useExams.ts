import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { flattenPages } from '../../services/cache/pagination';
import { examQueries } from '../../services/cache/queryOptions';
import { usePollingInterval } from '../usePollingInterval';

const LIST_POLLING_INTERVAL_MS = 30_000;
const DETAIL_POLLING_INTERVAL_MS = 10_000;

export function useExamList(
  centerId: string,
  filter: Schemas['ExamFilter'],
  search = '',
): UseInfiniteQueryResult<Schemas['ExamSummary'][]> {
  return useInfiniteQuery({
    ...examQueries.createList(centerId, filter, search),
    select: flattenPages,
    placeholderData: search === '' ? undefined : keepPreviousData,
    refetchInterval: usePollingInterval(LIST_POLLING_INTERVAL_MS),
  });
}

export function useExamCounts(centerId: string): UseQueryResult<Schemas['ExamCounts']> {
  return useQuery({
    queryKey: ['examCounts', centerId],
    queryFn: () => sendRequest('GET /centers/{id}/exam-counts', { path: { id: centerId } }),
    refetchInterval: usePollingInterval(LIST_POLLING_INTERVAL_MS),
  });
}

export function useExam(examId: string): UseQueryResult<Schemas['Exam']> {
  return useQuery({
    ...examQueries.createDetail(examId),
    refetchInterval: usePollingInterval(DETAIL_POLLING_INTERVAL_MS),
  });
}

export function useCancelExam(examId: string): UseMutationResult<Schemas['Exam'], Error, void> {
  return useMutation({
    mutationFn: () => sendRequest('POST /exams/{id}/cancel', { path: { id: examId } }),
  });
}
