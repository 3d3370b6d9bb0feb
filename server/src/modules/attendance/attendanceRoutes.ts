import { defineRoute } from '../../http/defineRoute.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { attendanceBatchSchema, attendanceResultSchema } from './attendanceSchemas.js';
import { recordAttendance } from './attendanceService.js';

export const attendanceRoutes = [
  defineRoute({
    operationId: 'recordAttendance',
    summary: 'Record attendance updates in order and return the outcome of each',
    method: 'post',
    path: '/exams/:id/attendance',
    params: idParamsSchema,
    body: attendanceBatchSchema,
    response: createListSchema(attendanceResultSchema),
    handle: async ({ context, params, body }) => ({
      items: await recordAttendance(context, params.id, body.updates),
    }),
  }),
];
