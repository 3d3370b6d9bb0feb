import { defineRoute } from '../../http/defineRoute.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { historyEntrySchema } from './historySchemas.js';
import { listExamHistory } from './historyService.js';

export const historyRoutes = [
  defineRoute({
    operationId: 'listExamHistory',
    summary: "List an exam's history, latest first",
    method: 'get',
    path: '/exams/:id/history',
    params: idParamsSchema,
    response: createListSchema(historyEntrySchema),
    handle: async ({ context, params }) => ({ items: await listExamHistory(context, params.id) }),
  }),
];
