import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute } from '../../http/defineRoute.js';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    method: 'get',
    path: '/health',
    isRateLimitExempt: true,
    response: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await context.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
