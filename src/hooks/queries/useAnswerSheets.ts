import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { answerSheetQueries, cacheAnswerSheet } from '../../services/answerSheets/answerSheetCache';
import { sendRequest } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/cache/queryClient';
import { usePageUploadStore } from '../../store/pageUploadStore';
import {
  listCandidateSheets,
  type CandidateSheet,
} from '../../services/answerSheets/candidateSheets';
import { combineQueries, type QueryState } from '../../utils/queryState';
import { getActionState } from '../../utils/actionWindows';
import { usePollingInterval } from '../usePollingInterval';
import { useServerTime } from '../useServerTime';
import { useExam } from './useExams';
import { useRoster } from './useRoster';

const POLLING_INTERVAL_MS = 10_000;

type AnswerSheet = Schemas['AnswerSheet'];

export interface ExamSheets {
  exam: Schemas['Exam'];
  entries: CandidateSheet[];
  /** True while the exam accepts changes to draft sheets. */
  canEdit: boolean;
}

export function useExamSheets(examId: string): QueryState<ExamSheets> {
  const examQuery = useExam(examId);
  const sheetsQuery = useQuery({
    ...answerSheetQueries.createList(examId),
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  const query = combineQueries(examQuery, combineQueries(useRoster(examId), sheetsQuery));
  const uploads = usePageUploadStore(state => state.uploads);
  const canEdit = useServerTime(
    nowMs =>
      examQuery.data !== undefined &&
      !getActionState(examQuery.data, 'editAnswerSheets', nowMs).isDisabled,
  );

  if (!query.data) {
    return { ...query, data: undefined };
  }
  const [exam, [roster, sheets]] = query.data;
  return {
    ...query,
    data: { exam, canEdit, entries: listCandidateSheets(roster, sheets, uploads) },
  };
}

export function useDeletePage(
  examId: string,
): UseMutationResult<void, Error, { sheet: AnswerSheet; pageId: string }> {
  return useMutation({
    mutationFn: ({ sheet, pageId }) =>
      sendRequest('DELETE /answer-sheets/{id}/pages/{pageId}', { path: { id: sheet.id, pageId } }),
    onSuccess: (_, { sheet, pageId }) =>
      cacheAnswerSheet(examId, { ...sheet, pages: sheet.pages.filter(({ id }) => id !== pageId) }),
  });
}

/** Shows the new order at once, and restores the old one when the request fails. */
export function useReorderPages(
  examId: string,
): UseMutationResult<AnswerSheet, Error, { sheet: AnswerSheet; pages: AnswerSheet['pages'] }> {
  return useMutation({
    scope: { id: 'reorderPages' },
    mutationFn: ({ sheet, pages }) =>
      sendRequest('PUT /answer-sheets/{id}/page-order', {
        path: { id: sheet.id },
        body: { pageIds: pages.map(page => page.id) },
      }),
    async onMutate({ sheet, pages }) {
      await queryClient.cancelQueries(answerSheetQueries.createList(examId));
      cacheAnswerSheet(examId, { ...sheet, pages });
    },
    onError: (_, { sheet }) => cacheAnswerSheet(examId, sheet),
  });
}

export function useSubmitAnswerSheet(
  examId: string,
): UseMutationResult<AnswerSheet, Error, AnswerSheet> {
  return useMutation({
    mutationFn: sheet =>
      sendRequest('POST /answer-sheets/{id}/submit', {
        path: { id: sheet.id },
        body: { pageCount: sheet.pages.length },
      }),
    onSuccess: sheet => cacheAnswerSheet(examId, sheet),
  });
}
