import { and, eq, lt } from 'drizzle-orm';
import type { Dependencies } from '../context.js';
import { outboxMessages, rateLimits, signInCodes } from '../db/schema/index.js';
import { deleteExpiredSessions } from '../modules/auth/sessionService.js';
import { CODE_LIFETIME_MS } from '../modules/auth/signInCodeService.js';
import { addMilliseconds, DAY_MS } from '../utils/time.js';

const FAILED_NOTICE_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredRows(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const now = clock.now();

  await deleteExpiredSessions(dependencies);
  await db
    .delete(signInCodes)
    .where(lt(signInCodes.createdAt, addMilliseconds(now, -CODE_LIFETIME_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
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
