import { defineRoute } from '../../http/defineRoute.js';
import { MAX_BODY_BYTES } from '../../http/requestBody.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  invitationBatchResultSchema,
  invitationBatchSchema,
  listFileSchema,
  listPreviewSchema,
  listTextSchema,
} from './candidateImportSchemas.js';
import { inviteCandidates } from './candidateInvitationService.js';
import { previewListFile, previewListText } from './listPreviewService.js';

export const candidateImportRoutes = [
  defineRoute({
    operationId: 'inviteCandidates',
    summary: 'Add candidates to an exam and queue their invitations',
    method: 'post',
    path: '/exams/:id/candidates',
    params: idParamsSchema,
    body: invitationBatchSchema,
    status: 202,
    response: invitationBatchResultSchema,
    handle: ({ context, params, body }) => inviteCandidates(context, params.id, body),
  }),
  defineRoute({
    operationId: 'previewCandidateList',
    summary: 'Parse a pasted candidate list without inviting anyone',
    method: 'post',
    path: '/exams/:id/candidates/preview',
    params: idParamsSchema,
    body: listTextSchema,
    response: listPreviewSchema,
    handle: ({ context, params, body }) => previewListText(context, params.id, body.text),
  }),
  defineRoute({
    operationId: 'previewCandidateFile',
    summary: 'Parse a CSV, text or .xlsx candidate list without inviting anyone',
    method: 'post',
    path: '/exams/:id/candidates/preview-file',
    params: idParamsSchema,
    body: listFileSchema,
    upload: {
      maxBytes: MAX_BODY_BYTES,
      tooLargeMessage: 'This file is too large. The limit is 1 MB.',
    },
    response: listPreviewSchema,
    handle: ({ context, params, body }) => previewListFile(context, params.id, body.file),
  }),
];
