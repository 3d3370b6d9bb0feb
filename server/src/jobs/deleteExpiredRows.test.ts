import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestUser,
  createUniqueEmail,
  insertRow,
} from '../../test/factories.js';
import { clock, db, dependencies } from '../../test/testServer.js';
import { runInTransaction } from '../db/client.js';
import { outboxMessages, rateLimits, sessions, signInCodes } from '../db/schema/index.js';
import { DAY_MS, MINUTE_MS } from '../utils/time.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

const MAIL = { to: 'ana@example.com', subject: 'Notice', heading: 'Notice', paragraphs: [] };

function runJobAfter(durationMs) {
  clock.advanceTime(durationMs);
  return deleteExpiredRows(dependencies);
}

it.each([
  { ageDays: 89, idleDays: 29, expectedCount: 1 },
  { ageDays: 30, idleDays: 30, expectedCount: 0 },
  { ageDays: 90, idleDays: 0, expectedCount: 0 },
])(
  'leaves $expectedCount rows for a session that is $ageDays days old and idle for $idleDays',
  async ({ ageDays, idleDays, expectedCount }) => {
    const isUserSession = eq(sessions.userId, (await createTestUser()).id);
    const lastUsedAt = clock.getTimeAfter((ageDays - idleDays) * DAY_MS);
    await db.update(sessions).set({ lastUsedAt }).where(isUserSession);

    await runJobAfter(ageDays * DAY_MS);

    expect(await db.$count(sessions, isUserSession)).toBe(expectedCount);
  },
);

it.each([
  [1, 9],
  [0, 11],
])('leaves %i rows for a sign-in code after %i minutes', async (expectedCount, ageMinutes) => {
  const email = createUniqueEmail();
  await insertRow(signInCodes, { email, codeHash: 'hash', createdAt: clock.now() });

  await runJobAfter(ageMinutes * MINUTE_MS);

  expect(await db.$count(signInCodes, eq(signInCodes.email, email))).toBe(expectedCount);
});

it('deletes only the rate limit counters whose window has ended', async () => {
  await insertRow(rateLimits, { key: 'ended', expire: clock.now().getTime() });
  await insertRow(rateLimits, { key: 'current', expire: clock.getTimeAfter(DAY_MS).getTime() });

  await runJobAfter(MINUTE_MS);

  expect(await db.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
});

it('skips a rate limit counter that a request has locked', async () => {
  await insertRow(rateLimits, { key: 'ended', expire: clock.now().getTime() });

  await runInTransaction(db, async tx => {
    await tx.select().from(rateLimits).for('update');
    await runJobAfter(MINUTE_MS);
  });

  expect(await db.$count(rateLimits)).toBe(1);
});

it.each([
  [1, 'failed', 29],
  [0, 'failed', 31],
  [1, 'pending', 31],
])('leaves %i rows for a %s notice after %i days', async (expectedCount, status, ageDays) => {
  await insertRow(outboxMessages, { kind: 'notice', mail: MAIL, status, createdAt: clock.now() });

  await runJobAfter(ageDays * DAY_MS);

  expect(await db.$count(outboxMessages)).toBe(expectedCount);
});

it('keeps a failed invitation, which the roster shows', async () => {
  const candidate = await createTestCandidate(await createTestExam(await createTestCenter()));
  await insertRow(outboxMessages, {
    kind: 'invitation',
    candidateId: candidate.id,
    status: 'failed',
  });

  await runJobAfter(31 * DAY_MS);

  expect(await db.$count(outboxMessages)).toBe(1);
});
