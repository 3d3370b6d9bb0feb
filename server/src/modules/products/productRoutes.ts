import { examProducts } from '../../db/schema/index.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createListSchema } from '../../http/schemas.js';
import { examProductSchema } from './productSchemas.js';

export const productRoutes = [
  defineRoute({
    operationId: 'listProducts',
    summary: "List the awarding body's exam products",
    method: 'get',
    path: '/products',
    response: createListSchema(examProductSchema),
    handle: async ({ context }) => ({
      items: await context.db.select().from(examProducts).orderBy(examProducts.title),
    }),
  }),
];
