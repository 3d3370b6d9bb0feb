import { eq } from 'drizzle-orm';
import type { PublicContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { users, type User } from '../../db/schema/index.js';
import { UnauthorizedError } from '../../http/errors.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js';
import type { PasswordCredentials, SessionToken } from './authSchemas.js';
import { verifySecret } from './secretHash.js';
import { createSession } from './sessionService.js';

const failureLimitPerClient = defineRateLimit({
  name: 'password-client',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many wrong passwords. The limit is 10 in 15 minutes.',
});

const failureLimitPerEmail = defineRateLimit({
  name: 'password-email',
  maxCount: 100,
  windowMs: HOUR_MS,
  message: 'Too many wrong passwords for this address. The limit is 100 in an hour.',
});

/** Counts the attempt first and refunds it on success, so parallel guesses cannot pass the limit. */
export async function findUserByPassword(
  { db, ipAddress }: PublicContext,
  { email, password }: PasswordCredentials,
): Promise<User | undefined> {
  const clientKey = `${email} ${ipAddress}`;
  await failureLimitPerClient.consume(db, clientKey);
  await failureLimitPerEmail.consume(db, email);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!(await verifySecret(user?.passwordHash, password))) {
    return undefined;
  }
  await failureLimitPerClient.refund(db, clientKey);
  await failureLimitPerEmail.refund(db, email);
  return user;
}

function createInvalidCredentialsError(): UnauthorizedError {
  return new UnauthorizedError('invalid_credentials', 'Email or password is wrong.');
}

export async function signInWithPassword(
  context: PublicContext,
  credentials: PasswordCredentials,
): Promise<SessionToken> {
  const user = await findUserByPassword(context, credentials);
  if (!user) {
    throw createInvalidCredentialsError();
  }
  return runInTransaction(context.db, async tx => {
    // With this lock, a concurrent password change either is visible here or deletes the new session.
    const [lockedUser] = await tx.select().from(users).where(eq(users.id, user.id)).for('share');
    if (lockedUser?.passwordHash !== user.passwordHash) {
      throw createInvalidCredentialsError();
    }
    return { token: await createSession(tx, user.id, 'password', context.clock.now()) };
  });
}
