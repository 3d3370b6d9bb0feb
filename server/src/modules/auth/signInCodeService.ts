import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { PublicContext } from '../../context.js';
import { runInTransaction, type Queryable } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { signInCodes, users } from '../../db/schema/index.js';
import { RateLimitError, UnauthorizedError } from '../../http/errors.js';
import { defineRateLimit } from '../../http/rateLimit.js';
import type { Mail } from '../../mail/mailer.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js';
import type { CodeCredentials, SessionToken } from './authSchemas.js';
import { hashSecret, verifySecret } from './secretHash.js';
import { createSession } from './sessionService.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

const requestLimitPerClient = defineRateLimit({
  name: 'code-client',
  maxCount: 5,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many codes requested. The limit is 5 in 15 minutes.',
});

const requestLimitPerEmail = defineRateLimit({
  name: 'code-email',
  maxCount: 25,
  windowMs: HOUR_MS,
  message: 'Too many codes requested for this address. The limit is 25 in an hour.',
});

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Invigil sign-in code',
    heading: 'Sign in to Invigil',
    paragraphs: ['Enter this code in the app. It works once and expires in 10 minutes.'],
    code: { label: 'Your code', value: code },
    footer: "If you didn't ask for a code, you can ignore this email.",
  };
}

function createInvalidCodeError(): UnauthorizedError {
  return new UnauthorizedError(
    'invalid_code',
    'That code is wrong or has expired. Check it, or send a new one.',
  );
}

async function storeCode(
  { db, clock, ipAddress }: PublicContext,
  email: string,
  codeHash: string,
): Promise<void> {
  const row = { codeHash, attemptCount: 0, createdAt: clock.now() };
  await runInTransaction(db, async tx => {
    await requestLimitPerClient.consume(tx, `${email} ${ipAddress}`);
    await requestLimitPerEmail.consume(tx, email);
    const { rowCount } = await tx
      .insert(signInCodes)
      .values({ email, ...row })
      .onConflictDoUpdate({
        target: signInCodes.email,
        set: row,
        setWhere: lte(signInCodes.createdAt, addMilliseconds(row.createdAt, -RESEND_DELAY_MS)),
      });
    if (rowCount === 0) {
      throw new RateLimitError(
        'We just sent you a code. You can ask for a new one every 60 seconds.',
        RESEND_DELAY_MS / SECOND_MS,
        'code_already_sent',
      );
    }
  });
}

/** Returns false when the code had already been used or replaced. */
async function deleteCode(db: Queryable, email: string, codeHash: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function sendSignInCode(context: PublicContext, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await hashSecret(code);
  await storeCode(context, email, codeHash);
  try {
    await context.mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    // A code that was never delivered must not start the resend delay.
    await deleteCode(context.db, email, codeHash);
    throw error;
  }
}

export async function signInWithCode(
  { db, clock }: PublicContext,
  { email, code }: CodeCredentials,
): Promise<SessionToken> {
  const now = clock.now();
  // The attempt is counted before the comparison, so parallel guesses cannot pass the limit.
  const [storedCode] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.createdAt, addMilliseconds(now, -CODE_LIFETIME_MS)),
      ),
    )
    .returning();
  if (!storedCode || !(await verifySecret(storedCode.codeHash, code))) {
    throw createInvalidCodeError();
  }

  return runInTransaction(db, async tx => {
    if (!(await deleteCode(tx, email, storedCode.codeHash))) {
      throw createInvalidCodeError();
    }
    await tx.insert(users).values({ email, createdAt: now }).onConflictDoNothing();
    const user = getSingleRow(
      await tx.select({ id: users.id }).from(users).where(eq(users.email, email)),
    );
    return { token: await createSession(tx, user.id, 'code', now) };
  });
}
