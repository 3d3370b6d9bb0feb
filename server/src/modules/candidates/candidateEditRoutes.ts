import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema, noContentSchema } from '../../http/schemas.js';
import { candidateChangesSchema } from './candidateEditSchemas.js';
import { removeCandidate, updateCandidate } from './candidateEditService.js';
import { candidateSchema } from './candidateSchemas.js';

export const candidateEditRoutes = [
  defineRoute({
    operationId: 'updateCandidate',
    summary: "Correct a candidate's details, or change their seat or extra time",
    method: 'patch',
    path: '/candidates/:id',
    params: idParamsSchema,
    body: candidateChangesSchema,
    response: candidateSchema,
    handle: ({ context, params, body }) => updateCandidate(context, params.id, body),
  }),
  defineRoute({
    operationId: 'removeCandidate',
    summary: 'Remove a candidate and release their voucher',
    method: 'delete',
    path: '/candidates/:id',
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: ({ context, params }) => removeCandidate(context, params.id),
  }),
];
