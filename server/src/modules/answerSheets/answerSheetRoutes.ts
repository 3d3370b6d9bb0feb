import { defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/fileResponse.js';
import { createListSchema, idParamsSchema, noContentSchema } from '../../http/schemas.js';
import {
  answerSheetPageSchema,
  answerSheetSchema,
  PAGE_UPLOAD_LIMIT,
  pageOrderSchema,
  pageParamsSchema,
  pageUploadSchema,
  submissionSchema,
} from './answerSheetSchemas.js';
import {
  createAnswerSheet,
  listAnswerSheets,
  reorderPages,
  submitAnswerSheet,
} from './answerSheetService.js';
import { addPage, deletePage, openPageFile } from './pageService.js';

export const answerSheetRoutes = [
  defineRoute({
    operationId: 'listAnswerSheets',
    summary: "List an exam's answer sheets with their pages",
    method: 'get',
    path: '/exams/:id/answer-sheets',
    params: idParamsSchema,
    response: createListSchema(answerSheetSchema),
    handle: async ({ context, params }) => ({ items: await listAnswerSheets(context, params.id) }),
  }),
  defineRoute({
    operationId: 'createAnswerSheet',
    summary: "Create a present candidate's answer sheet, or return the existing one",
    method: 'post',
    path: '/candidates/:id/answer-sheet',
    params: idParamsSchema,
    status: 201,
    response: answerSheetSchema,
    handle: ({ context, params }) => createAnswerSheet(context, params.id),
  }),
  defineRoute({
    operationId: 'addAnswerSheetPage',
    summary: 'Append a JPEG, PNG or WebP photo to a draft answer sheet',
    method: 'post',
    path: '/answer-sheets/:id/pages',
    params: idParamsSchema,
    body: pageUploadSchema,
    upload: PAGE_UPLOAD_LIMIT,
    status: 201,
    response: answerSheetPageSchema,
    handle: ({ context, params, body }) => addPage(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getAnswerSheetPageFile',
    summary: 'Download a page',
    method: 'get',
    path: '/answer-sheets/:id/pages/:pageId/file',
    params: pageParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'image/jpeg',
    handle: ({ context, params }) => openPageFile(context, params.id, params.pageId, 'fileKey'),
  }),
  defineRoute({
    operationId: 'getAnswerSheetPageThumbnail',
    summary: "Download a page's thumbnail",
    method: 'get',
    path: '/answer-sheets/:id/pages/:pageId/thumbnail',
    params: pageParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'image/jpeg',
    handle: ({ context, params }) =>
      openPageFile(context, params.id, params.pageId, 'thumbnailKey'),
  }),
  defineRoute({
    operationId: 'deleteAnswerSheetPage',
    summary: 'Delete a page of a draft answer sheet',
    method: 'delete',
    path: '/answer-sheets/:id/pages/:pageId',
    params: pageParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: ({ context, params }) => deletePage(context, params.id, params.pageId),
  }),
  defineRoute({
    operationId: 'reorderAnswerSheetPages',
    summary: 'Set the order of all pages of a draft answer sheet',
    method: 'put',
    path: '/answer-sheets/:id/page-order',
    params: idParamsSchema,
    body: pageOrderSchema,
    response: answerSheetSchema,
    handle: ({ context, params, body }) => reorderPages(context, params.id, body.pageIds),
  }),
  defineRoute({
    operationId: 'submitAnswerSheet',
    summary: 'Submit an answer sheet for marking',
    method: 'post',
    path: '/answer-sheets/:id/submit',
    params: idParamsSchema,
    body: submissionSchema,
    response: answerSheetSchema,
    handle: ({ context, params, body }) => submitAnswerSheet(context, params.id, body.pageCount),
  }),
];
