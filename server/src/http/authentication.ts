import type { Identity, PublicContext } from '../context.js';
import { findIdentity } from '../modules/auth/sessionService.js';
import { MINUTE_MS } from '../utils/time.js';
import { UnauthorizedError } from './errors.js';
import { defineRateLimit } from './rateLimit.js';

const unauthenticatedRequestLimit = defineRateLimit({
  name: 'unauthenticated',
  maxCount: 1500,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many requests from your network. The limit is 1,500 in 15 minutes.',
});

export async function limitUnauthenticatedRequest(context: PublicContext): Promise<void> {
  await unauthenticatedRequestLimit.consume(context.db, context.ipAddress);
}

export async function authenticateRequest(
  context: PublicContext,
  authorizationHeader: string | undefined,
): Promise<Identity> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const identity = token === undefined ? undefined : await findIdentity(context, token);
  if (!identity) {
    await limitUnauthenticatedRequest(context);
    throw new UnauthorizedError('unauthenticated', 'Sign in again to continue.');
  }
  return identity;
}
