import { and, eq, inArray, lt } from 'drizzle-orm';
import type { Dependencies } from '../context.js';
import type { Queryable } from '../db/client.js';
import { outboxMessages, rateLimits, signInCodes } from '../db/schema/index.js';
import { deleteExpiredSessions } from '../modules/auth/sessionService.js';
import { CODE_LIFETIME_MS } from '../modules/auth/signInCodeService.js';
import { addMilliseconds, DAY_MS } from '../utils/time.js';

const FAILED_NOTICE_RETENTION_MS = 30 * DAY_MS;

/** Skips locked rows: waiting would deadlock with a transaction that consumes two limits. */
async function deleteExpiredRateLimits(db: Queryable, now: Date): Promise<void> {
  const expiredKeys = db
    .select({ key: rateLimits.key })
    .from(rateLimits)
    .where(lt(rateLimits.expire, now.getTime()))
    .for('update', { skipLocked: true });
  await db.delete(rateLimits).where(inArray(rateLimits.key, expiredKeys));
}

export async function deleteExpiredRows(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const now = clock.now();

  await deleteExpiredSessions(dependencies);
  await db
    .delete(signInCodes)
    .where(lt(signInCodes.createdAt, addMilliseconds(now, -CODE_LIFETIME_MS)));
  await deleteExpiredRateLimits(db, now);
  await db
    .delete(outboxMessages)
    .where(
      and(
        eq(outboxMessages.kind, 'notice'),
        eq(outboxMessages.status, 'failed'),
        lt(outboxMessages.createdAt, addMilliseconds(now, -FAILED_NOTICE_RETENTION_MS)),
      ),
    );
}
