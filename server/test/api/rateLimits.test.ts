import { like } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { rateLimits } from '../../src/db/schema/index.js';
import { MINUTE_MS } from '../../src/utils/time.js';
import { createTestUser } from '../factories.js';
import { anonymousClient, clock, db } from '../testServer.js';

const CREDENTIALS = { email: 'ana@example.com', password: 'wrong password' };

function setCounter(limitName, points) {
  return db
    .update(rateLimits)
    .set({ points })
    .where(like(rateLimits.key, `${limitName}:%`));
}

it.each([
  ['unauthenticated', 1500, '/auth/logout', '1,500 in 15 minutes'],
  ['password-email', 100, '/auth/login', '100 in an hour'],
  ['code-email', 25, '/auth/code', '25 in an hour'],
])('ends the %s limit after %i requests', async (limitName, maxCount, path, expectedMessage) => {
  await anonymousClient.post(path, CREDENTIALS);
  await setCounter(limitName, maxCount - 1);
  clock.advanceTime(MINUTE_MS);

  const lastAllowedResponse = await anonymousClient.post(path, CREDENTIALS);
  const refusedResponse = await anonymousClient.post(path, CREDENTIALS).expect(429);

  expect(lastAllowedResponse.status).not.toBe(429);
  expect(refusedResponse.body.message).toContain(expectedMessage);
});

it('serves a signed-in user whose network is past the unauthenticated limit', async () => {
  const user = await createTestUser();
  await anonymousClient.get('/me');
  await setCounter('unauthenticated', 1501);

  expect((await user.get('/me')).status).toBe(200);
});
