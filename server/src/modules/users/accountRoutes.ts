import { defineRoute } from '../../http/defineRoute.js';
import { noContentSchema } from '../../http/schemas.js';
import { deleteUser } from './accountDeletionService.js';
import { changePassword, getPasswordStatus } from './accountPasswordService.js';
import { passwordChangeSchema, passwordStatusSchema } from './accountSchemas.js';

export const accountRoutes = [
  defineRoute({
    operationId: 'getPasswordStatus',
    summary: 'Check whether a password change needs the current password',
    method: 'get',
    path: '/me/password',
    response: passwordStatusSchema,
    handle: ({ context }) => getPasswordStatus(context),
  }),
  defineRoute({
    operationId: 'changePassword',
    summary: "Set or change the password, and end the user's other sessions",
    method: 'put',
    path: '/me/password',
    body: passwordChangeSchema,
    status: 204,
    response: noContentSchema,
    handle: ({ context, body }) => changePassword(context, body),
  }),
  defineRoute({
    operationId: 'deleteUser',
    summary: 'Delete the account, unless the user is the last manager of a center',
    method: 'delete',
    path: '/me',
    status: 204,
    response: noContentSchema,
    handle: ({ context }) => deleteUser(context),
  }),
];
