import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { fileResponseSchema } from '../../http/fileResponse.js';
import { idParamsSchema, noContentSchema } from '../../http/schemas.js';
import { renderInvitationPage } from './invitationPage.js';
import {
  acceptInvitation,
  declineInvitation,
  getInvitation,
  getInvitationByToken,
} from './invitationResponseService.js';
import { inviteStaff, resendInvitation, withdrawInvitation } from './invitationService.js';
import {
  invitationInputSchema,
  invitationSchema,
  receivedInvitationSchema,
  tokenParamsSchema,
} from './staffSchemas.js';

export const invitationRoutes = [
  defineRoute({
    operationId: 'inviteStaff',
    summary: 'Mail a staff invitation, replacing an unanswered one to the same address',
    method: 'post',
    path: '/centers/:id/invitations',
    params: idParamsSchema,
    body: invitationInputSchema,
    status: 201,
    response: invitationSchema,
    handle: ({ context, params, body }) => inviteStaff(context, params.id, body),
  }),
  defineRoute({
    operationId: 'resendStaffInvitation',
    summary: 'Mail an unanswered staff invitation again, with a new link and expiry',
    method: 'post',
    path: '/invitations/:id/resend',
    params: idParamsSchema,
    response: invitationSchema,
    handle: ({ context, params }) => resendInvitation(context, params.id),
  }),
  defineRoute({
    operationId: 'withdrawInvitation',
    summary: 'Withdraw an unanswered staff invitation',
    method: 'delete',
    path: '/invitations/:id',
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: ({ context, params }) => withdrawInvitation(context, params.id),
  }),
  defineRoute({
    operationId: 'getInvitation',
    summary: 'Get an invitation that the signed-in user has received',
    method: 'get',
    path: '/invitations/:id',
    params: idParamsSchema,
    response: receivedInvitationSchema,
    handle: ({ context, params }) => getInvitation(context, params.id),
  }),
  defineRoute({
    operationId: 'getInvitationByToken',
    summary: "Get the invitation that a link's token belongs to",
    method: 'get',
    path: '/invitation-tokens/:token',
    params: tokenParamsSchema,
    response: receivedInvitationSchema,
    handle: ({ context, params }) => getInvitationByToken(context, params.token),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    summary: 'Accept an invitation and join its center',
    method: 'post',
    path: '/invitations/:id/accept',
    params: idParamsSchema,
    response: receivedInvitationSchema,
    handle: ({ context, params }) => acceptInvitation(context, params.id),
  }),
  defineRoute({
    operationId: 'declineInvitation',
    summary: 'Decline an invitation',
    method: 'post',
    path: '/invitations/:id/decline',
    params: idParamsSchema,
    response: receivedInvitationSchema,
    handle: ({ context, params }) => declineInvitation(context, params.id),
  }),
  definePublicRoute({
    operationId: 'getInvitationPage',
    summary: 'Render the page that opens a staff invitation in the app',
    method: 'get',
    path: '/join/:token',
    params: tokenParamsSchema,
    response: fileResponseSchema,
    responseContentType: 'text/html',
    handle: ({ context, params }) => renderInvitationPage(context, params.token),
  }),
];
