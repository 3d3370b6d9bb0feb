import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestUser } from '../../test/factories.js';
import { db } from '../../test/testServer.js';
import { runInTransaction } from '../db/client.js';
import { users } from '../db/schema/index.js';

function countBlockedQueries() {
  return db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );
}

it("asks for a retry when the user's account is deleted during their write", async () => {
  const user = await createTestUser();
  const center = { name: 'York Institute', country: 'GB', timezone: 'Europe/London' };
  let responsePromise;

  await runInTransaction(db, async tx => {
    await tx.delete(users).where(eq(users.id, user.id));
    responsePromise = Promise.resolve(user.post('/centers', center));
    await expect.poll(countBlockedQueries, { timeout: 4000 }).toBe(1);
  });

  expect(await responsePromise).toMatchObject({ status: 503, body: { code: 'concurrent_change' } });
});
