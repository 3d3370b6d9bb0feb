import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { cancelExam } from './examCancellationService.js';
import { getExamDetail } from './examDetailService.js';
import { countExams, listExams } from './examListService.js';
import {
  examCountsSchema,
  examDetailSchema,
  examListQuerySchema,
  examSummarySchema,
} from './examSchemas.js';

export const examRoutes = [
  defineRoute({
    operationId: 'listExams',
    summary: "List a center's exams that the viewer may see",
    method: 'get',
    path: '/centers/:id/exams',
    params: idParamsSchema,
    query: examListQuerySchema,
    response: createPageSchema(examSummarySchema),
    handle: ({ context, params, query }) => listExams(context, params.id, query),
  }),
  defineRoute({
    operationId: 'countExams',
    summary: "Count a center's exams for each filter",
    method: 'get',
    path: '/centers/:id/exam-counts',
    params: idParamsSchema,
    response: examCountsSchema,
    handle: ({ context, params }) => countExams(context, params.id),
  }),
  defineRoute({
    operationId: 'getExam',
    summary: "Get an exam with the viewer's action windows",
    method: 'get',
    path: '/exams/:id',
    params: idParamsSchema,
    response: examDetailSchema,
    handle: ({ context, params }) => getExamDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'cancelExam',
    summary: 'Cancel an exam, release its vouchers and notify its candidates',
    method: 'post',
    path: '/exams/:id/cancel',
    params: idParamsSchema,
    response: examDetailSchema,
    handle: ({ context, params }) => cancelExam(context, params.id),
  }),
];
