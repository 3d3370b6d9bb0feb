import { expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/time.js';

it('revokes the token on sign-out', async () => {
  const user = await createTestUser();

  await user.post('/auth/logout').expect(204);

  expect((await user.get('/me')).status).toBe(401);
});

it('expires a token after 30 idle days', async () => {
  const user = await createTestUser();

  clock.advanceTime(30 * DAY_MS);

  expect((await user.get('/me')).status).toBe(401);
});

it('expires a token in regular use after 90 days', async () => {
  const user = await createTestUser();
  for (const dayCount of [29, 29, 29]) {
    clock.advanceTime(dayCount * DAY_MS);
    await user.get('/me').expect(200);
  }

  clock.advanceTime(3 * DAY_MS);

  expect((await user.get('/me')).status).toBe(401);
});
