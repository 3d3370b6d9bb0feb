import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { sessions, users } from '../../db/schema/index.js';
import { FieldError, UnauthorizedError } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/time.js';
import { findUserByPassword } from '../auth/passwordService.js';
import { hashSecret } from '../auth/secretHash.js';
import { signInWithCode } from '../auth/signInCodeService.js';
import type { PasswordChange, PasswordStatus } from './accountSchemas.js';

const RESET_WINDOW_MS = 10 * MINUTE_MS;

export async function getPasswordStatus({
  db,
  user,
  session,
  clock,
}: RequestContext): Promise<PasswordStatus> {
  const hasPassword =
    (await db.$count(users, and(eq(users.id, user.id), isNotNull(users.passwordHash)))) > 0;
  const isRecentCodeSignIn =
    session.method === 'code' && clock.now() <= addMilliseconds(session.createdAt, RESET_WINDOW_MS);
  return { isVerificationRequired: hasPassword && !isRecentCodeSignIn };
}

/** The session that this sign-in creates is deleted with the user's other sessions. */
async function verifyCode(context: RequestContext, code: string): Promise<void> {
  try {
    await signInWithCode(context, { email: context.user.email, code });
  } catch (error) {
    // A 401 would sign the app out.
    throw error instanceof UnauthorizedError
      ? new FieldError('code', error.code, error.message)
      : error;
  }
}

async function verifyPassword(context: RequestContext, password: string): Promise<void> {
  if (!(await findUserByPassword(context, { email: context.user.email, password }))) {
    throw new FieldError('currentPassword', 'wrong_password', "That isn't your current password.");
  }
}

async function verifyIdentity(
  context: RequestContext,
  { currentPassword, code }: PasswordChange,
): Promise<void> {
  if (code) {
    await verifyCode(context, code);
  } else if (currentPassword) {
    await verifyPassword(context, currentPassword);
  } else if ((await getPasswordStatus(context)).isVerificationRequired) {
    throw new FieldError(
      'currentPassword',
      'current_password_required',
      'Enter your current password.',
    );
  }
}

export async function changePassword(
  context: RequestContext,
  passwordChange: PasswordChange,
): Promise<void> {
  const { db, user, session } = context;
  await verifyIdentity(context, passwordChange);
  const passwordHash = await hashSecret(passwordChange.newPassword);

  await runInTransaction(db, async tx => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await tx.delete(sessions).where(and(eq(sessions.userId, user.id), ne(sessions.id, session.id)));
  });
}
