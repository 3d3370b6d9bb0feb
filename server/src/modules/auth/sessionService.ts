import { eq, lte, or, sql } from 'drizzle-orm';
import type { Dependencies, Identity } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { sessions, users, type Session } from '../../db/schema/index.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../utils/time.js';
import { generateToken, hashToken } from '../../utils/tokens.js';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
const MAX_LIFETIME_MS = 90 * DAY_MS;
// `lastUsedAt` is written at most once in this interval, so most requests only read.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const getIdentityQuery = definePreparedQuery(db =>
  db
    .select({
      user: { id: users.id, email: users.email, displayName: users.displayName },
      session: {
        id: sessions.id,
        method: sessions.method,
        createdAt: sessions.createdAt,
        lastUsedAt: sessions.lastUsedAt,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_identity'),
);

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  db: Queryable,
  userId: string,
  method: Session['method'],
  now: Date,
): Promise<string> {
  const token = generateToken();
  await db
    .insert(sessions)
    .values({ userId, method, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export async function findIdentity(
  { db, clock }: Dependencies,
  token: string,
): Promise<Identity | undefined> {
  const [identity] = await getIdentityQuery(db).execute({ tokenHash: hashToken(token) });
  if (!identity) {
    return undefined;
  }
  const now = clock.now();
  const idleMs = now.getTime() - identity.session.lastUsedAt.getTime();
  const ageMs = now.getTime() - identity.session.createdAt.getTime();
  if (idleMs >= IDLE_TIMEOUT_MS || ageMs >= MAX_LIFETIME_MS) {
    return undefined;
  }
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, identity.session.id));
  }
  return identity;
}

export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions({ db, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await db
    .delete(sessions)
    .where(
      or(
        lte(sessions.lastUsedAt, addMilliseconds(now, -IDLE_TIMEOUT_MS)),
        lte(sessions.createdAt, addMilliseconds(now, -MAX_LIFETIME_MS)),
      ),
    );
}
