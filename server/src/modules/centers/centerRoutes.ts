import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema, noContentSchema } from '../../http/schemas.js';
import { centerInputSchema, testCenterSchema } from './centerSchemas.js';
import { createCenter, deleteCenter, updateCenter } from './centerService.js';

export const centerRoutes = [
  defineRoute({
    operationId: 'createCenter',
    summary: 'Create a center, with the signed-in user as its manager',
    method: 'post',
    path: '/centers',
    body: centerInputSchema,
    status: 201,
    response: testCenterSchema,
    handle: ({ context, body }) => createCenter(context, body),
  }),
  defineRoute({
    operationId: 'updateCenter',
    summary: "Change a center's details or visibility flags",
    method: 'patch',
    path: '/centers/:id',
    params: idParamsSchema,
    body: centerInputSchema.partial(),
    response: testCenterSchema,
    handle: ({ context, params, body }) => updateCenter(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteCenter',
    summary: 'Delete a center, or archive it when it has exams or voucher orders',
    method: 'delete',
    path: '/centers/:id',
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: ({ context, params }) => deleteCenter(context, params.id),
  }),
];
