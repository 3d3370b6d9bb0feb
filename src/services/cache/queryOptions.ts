// The queries that background services share with screens. Every other query lives with its hook.
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import type { Schemas } from '../api/types';
import { MEMORY_ONLY_QUERY } from './queryClient';
import { CURSOR_PAGINATION } from './pagination';

export const currentUserQuery = queryOptions({
  queryKey: ['currentUser'],
  queryFn: () => sendRequest('GET /me', {}),
});

export const examQueries = {
  createList: (centerId: string, filter: Schemas['ExamFilter'], search = '') =>
    infiniteQueryOptions({
      queryKey: ['examList', centerId, filter, search],
      queryFn: ({ pageParam }) =>
        sendRequest('GET /centers/{id}/exams', {
          path: { id: centerId },
          query: { filter, search, cursor: pageParam },
        }),
      ...CURSOR_PAGINATION,
      ...(search !== '' && MEMORY_ONLY_QUERY),
    }),
  createDetail: (examId: string) =>
    queryOptions({
      queryKey: ['exam', examId],
      queryFn: () => sendRequest('GET /exams/{id}', { path: { id: examId } }),
    }),
  createRoster: (examId: string) =>
    queryOptions({
      queryKey: ['roster', examId],
      queryFn: async () =>
        (await sendRequest('GET /exams/{id}/candidates', { path: { id: examId } })).items,
    }),

  createMaterials: (examId: string) =>
    queryOptions({
      queryKey: ['materials', examId],
      queryFn: async () =>
        (await sendRequest('GET /exams/{id}/materials', { path: { id: examId } })).items,
    }),
};
