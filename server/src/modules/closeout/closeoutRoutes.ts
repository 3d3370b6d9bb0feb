import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { closeoutInputSchema, closeoutSchema } from './closeoutSchemas.js';
import { getCloseout, submitCloseout } from './closeoutService.js';

export const closeoutRoutes = [
  defineRoute({
    operationId: 'getCloseout',
    summary: "Get an exam's closeout report with its addenda",
    method: 'get',
    path: '/exams/:id/closeout',
    params: idParamsSchema,
    response: closeoutSchema,
    handle: ({ context, params }) => getCloseout(context, params.id),
  }),
  defineRoute({
    operationId: 'submitCloseout',
    summary: 'Close out an exam, or add an addendum to its report',
    method: 'post',
    path: '/exams/:id/closeout',
    params: idParamsSchema,
    body: closeoutInputSchema,
    status: 201,
    response: closeoutSchema,
    handle: ({ context, params, body }) => submitCloseout(context, params.id, body),
  }),
];
