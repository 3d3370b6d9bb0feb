import type { Handlers } from '../types';

export const FAKE_TOKEN = 'fake-token';

export const authHandlers: Handlers = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/login': () => ({ token: FAKE_TOKEN }),
  'POST /auth/code': () => undefined,
  'POST /auth/verify': () => ({ token: FAKE_TOKEN }),
  'POST /auth/logout': () => undefined,
  'GET /me': (_, data) => data.currentUser,
  'PATCH /me': ({ body }, data) => Object.assign(data.currentUser, body),
};
