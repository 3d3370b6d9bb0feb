import { defineRoute } from '../../http/defineRoute.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { getExamAccess } from '../exams/examAccess.js';
import { candidateSchema } from './candidateSchemas.js';
import { listRoster } from './rosterService.js';

export const candidateRoutes = [
  defineRoute({
    operationId: 'listCandidates',
    summary: "List an exam's whole roster",
    method: 'get',
    path: '/exams/:id/candidates',
    params: idParamsSchema,
    response: createListSchema(candidateSchema),
    handle: async ({ context, params }) => ({
      items: await listRoster(context.db, await getExamAccess(context, params.id)),
    }),
  }),
];
