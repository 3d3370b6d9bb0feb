import { defineRoute } from '../../http/defineRoute.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { getExamAccess } from '../exams/examAccess.js';
import { resultSchema } from './resultSchemas.js';
import { listResults } from './resultService.js';

export const resultRoutes = [
  defineRoute({
    operationId: 'listResults',
    summary: "List each candidate's official result, or else their preliminary one",
    method: 'get',
    path: '/exams/:id/results',
    params: idParamsSchema,
    response: createListSchema(resultSchema),
    handle: async ({ context, params }) => ({
      items: await listResults(context, await getExamAccess(context, params.id)),
    }),
  }),
];
