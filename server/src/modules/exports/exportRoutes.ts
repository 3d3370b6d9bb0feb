import { defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/fileResponse.js';
import { idParamsSchema } from '../../http/schemas.js';
import { exportResults, exportRoster } from './exportService.js';

export const exportRoutes = [
  defineRoute({
    operationId: 'exportCandidates',
    summary: "Export an exam's roster as CSV, with the columns that the viewer may see",
    method: 'get',
    path: '/exams/:id/exports/candidates',
    params: idParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'text/csv',
    handle: async ({ context, params }) => ({
      fileName: 'candidates.csv',
      content: await exportRoster(context, params.id),
    }),
  }),
  defineRoute({
    operationId: 'exportResults',
    summary: "Export an exam's results as CSV, with the columns that the viewer may see",
    method: 'get',
    path: '/exams/:id/exports/results',
    params: idParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'text/csv',
    handle: async ({ context, params }) => ({
      fileName: 'results.csv',
      content: await exportResults(context, params.id),
    }),
  }),
];
