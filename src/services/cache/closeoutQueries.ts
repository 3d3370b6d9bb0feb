import { queryOptions } from '@tanstack/react-query';
import { sendRequest } from '../api/client';

export const closeoutQueries = {
  /** The request fails with `exam_not_closed_out` until the exam has a report. */
  createReport: (examId: string) =>
    queryOptions({
      queryKey: ['closeout', examId],
      queryFn: () => sendRequest('GET /exams/{id}/closeout', { path: { id: examId } }),
    }),
  createIncidentNotes: (examId: string) =>
    queryOptions({
      queryKey: ['incidentNotes', examId],
      queryFn: async () =>
        (await sendRequest('GET /exams/{id}/incident-notes', { path: { id: examId } })).items,
    }),
};
