import { queryOptions } from '@tanstack/react-query';
import { sendRequest } from '../api/client';
import type { Schemas } from '../api/types';
import { queryClient } from '../cache/queryClient';

export const answerSheetQueries = {
  createList: (examId: string) =>
    queryOptions({
      queryKey: ['answerSheets', examId],
      queryFn: async () =>
        (await sendRequest('GET /exams/{id}/answer-sheets', { path: { id: examId } })).items,
    }),
};

export function cacheAnswerSheet(examId: string, sheet: Schemas['AnswerSheet']): void {
  queryClient.setQueryData(
    answerSheetQueries.createList(examId).queryKey,
    sheets => sheets && [...sheets.filter(({ id }) => id !== sheet.id), sheet],
  );
}
