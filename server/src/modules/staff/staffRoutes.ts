import { defineRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { roleChangeSchema, staffListSchema, staffMemberSchema } from './staffSchemas.js';
import { changeRole, listStaff, revokeMembership } from './staffService.js';

export const staffRoutes = [
  defineRoute({
    operationId: 'listStaff',
    summary: "List a center's active and revoked members and its unanswered invitations",
    method: 'get',
    path: '/centers/:id/staff',
    params: idParamsSchema,
    response: staffListSchema,
    handle: ({ context, params }) => listStaff(context, params.id),
  }),
  defineRoute({
    operationId: 'changeRole',
    summary: "Change a member's role",
    method: 'patch',
    path: '/memberships/:id',
    params: idParamsSchema,
    body: roleChangeSchema,
    response: staffMemberSchema,
    handle: ({ context, params, body }) => changeRole(context, params.id, body.role),
  }),
  defineRoute({
    operationId: 'revokeMembership',
    summary: "End a member's access to a center",
    method: 'post',
    path: '/memberships/:id/revoke',
    params: idParamsSchema,
    response: staffMemberSchema,
    handle: ({ context, params }) => revokeMembership(context, params.id),
  }),
];
