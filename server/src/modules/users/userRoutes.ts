import { defineRoute } from '../../http/defineRoute.js';
import { currentUserSchema, profileUpdateSchema } from './userSchemas.js';
import { getCurrentUser, updateDisplayName } from './userService.js';

export const userRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user, with memberships and pending invitations',
    method: 'get',
    path: '/me',
    response: currentUserSchema,
    handle: ({ context }) => getCurrentUser(context),
  }),
  defineRoute({
    operationId: 'updateDisplayName',
    summary: 'Change the display name',
    method: 'patch',
    path: '/me',
    body: profileUpdateSchema,
    response: currentUserSchema,
    handle: ({ context, body }) => updateDisplayName(context, body.displayName),
  }),
];
