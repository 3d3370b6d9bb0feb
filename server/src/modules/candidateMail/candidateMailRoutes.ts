import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { queuedMailSchema, recipientSelectionSchema } from './candidateMailSchemas.js';
import { retryFailedMail, sendReminders } from './candidateMailService.js';

export const candidateMailRoutes = [
  defineRoute({
    operationId: 'sendReminders',
    summary: 'Queue a reminder for each non-registered candidate who had none in the last 12 hours',
    method: 'post',
    path: '/exams/:id/reminders',
    params: idParamsSchema,
    body: recipientSelectionSchema,
    status: 202,
    response: queuedMailSchema,
    handle: ({ context, params, body }) => sendReminders(context, params.id, body.candidateIds),
  }),
  defineRoute({
    operationId: 'retryFailedMail',
    summary: 'Queue failed invitations and reminders again',
    method: 'post',
    path: '/exams/:id/mail-retries',
    params: idParamsSchema,
    body: recipientSelectionSchema,
    status: 202,
    response: queuedMailSchema,
    handle: ({ context, params, body }) => retryFailedMail(context, params.id, body.candidateIds),
  }),
];
