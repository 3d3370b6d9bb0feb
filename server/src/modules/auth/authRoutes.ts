import { definePublicRoute, defineRoute } from '../../http/defineRoute.js';
import { noContentSchema } from '../../http/schemas.js';
import {
  codeCredentialsSchema,
  codeRequestSchema,
  passwordCredentialsSchema,
  sessionTokenSchema,
} from './authSchemas.js';
import { signInWithPassword } from './passwordService.js';
import { deleteSession } from './sessionService.js';
import { sendSignInCode, signInWithCode } from './signInCodeService.js';

export const authRoutes = [
  definePublicRoute({
    operationId: 'signInWithPassword',
    summary: 'Sign in with email and password',
    method: 'post',
    path: '/auth/login',
    body: passwordCredentialsSchema,
    response: sessionTokenSchema,
    handle: ({ context, body }) => signInWithPassword(context, body),
  }),
  definePublicRoute({
    operationId: 'sendSignInCode',
    summary: 'Mail a six-digit sign-in code',
    method: 'post',
    path: '/auth/code',
    body: codeRequestSchema,
    status: 204,
    response: noContentSchema,
    handle: ({ context, body }) => sendSignInCode(context, body.email),
  }),
  definePublicRoute({
    operationId: 'signInWithCode',
    summary: 'Sign in with a mailed code, which creates the user on first use',
    method: 'post',
    path: '/auth/verify',
    body: codeCredentialsSchema,
    response: sessionTokenSchema,
    handle: ({ context, body }) => signInWithCode(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the bearer token',
    method: 'post',
    path: '/auth/logout',
    status: 204,
    response: noContentSchema,
    handle: ({ context }) => deleteSession(context.db, context.session.id),
  }),
];
