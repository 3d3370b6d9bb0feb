import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestUser, createUniqueEmail, insertRow } from '../../../test/factories.js';
import { anonymousClient, clock, createApiClient, db, smtpSink } from '../../../test/testServer.js';
import { signInCodes } from '../../db/schema/index.js';
import { MINUTE_MS } from '../../utils/time.js';
import { hashSecret } from './secretHash.js';

function requestCode(email) {
  return anonymousClient.post('/auth/code', { email });
}

function verifyCode(email, code) {
  return anonymousClient.post('/auth/verify', { email, code });
}

function getMailedCode(email) {
  return smtpSink.getMessagesTo(email).at(-1).text.match(/\d{6}/)[0];
}

async function storeCode(code, email = createUniqueEmail()) {
  await insertRow(signInCodes, { email, codeHash: await hashSecret(code), createdAt: clock.now() });
  return email;
}

it('creates the user when the first mailed code is verified', async () => {
  const email = createUniqueEmail();
  await requestCode(email);

  const response = await verifyCode(email, getMailedCode(email));

  const currentUser = await createApiClient(response.body.token).get('/me');
  expect(currentUser.body).toMatchObject({ email, displayName: '', memberships: [] });
});

it('compares addresses without case and surrounding spaces', async () => {
  const user = await createTestUser({ email: 'ana@example.com' });
  await storeCode('123456', user.email);

  const response = await verifyCode(' Ana@Example.com ', '123456');

  const currentUser = await createApiClient(response.body.token).get('/me');
  expect(currentUser.body.id).toBe(user.id);
});

it('accepts a code with leading zeros exactly once', async () => {
  const email = await storeCode('004271');

  const responses = await Promise.all([verifyCode(email, '004271'), verifyCode(email, '004271')]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
});

it('refuses a code after 10 minutes', async () => {
  const email = await storeCode('123456');
  clock.advanceTime(10 * MINUTE_MS);

  expect((await verifyCode(email, '123456')).status).toBe(401);
});

it.each([
  [4, 200],
  [5, 401],
])(
  'after %i wrong attempts, answers the right code with %i',
  async (attemptCount, expectedStatus) => {
    const email = await storeCode('123456');
    await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, '000000')));

    expect((await verifyCode(email, '123456')).status).toBe(expectedStatus);
  },
);

it('stores only a hash of the code', async () => {
  const email = createUniqueEmail();

  await requestCode(email);

  const [row] = await db.select().from(signInCodes).where(eq(signInCodes.email, email));
  expect(row.codeHash).toMatch(/^\$argon2id\$/);
});

it('refuses to resend a code within 60 seconds', async () => {
  const email = createUniqueEmail();
  await requestCode(email);

  const response = await requestCode(email);

  expect(response.status).toBe(429);
  expect(smtpSink.getMessagesTo(email)).toHaveLength(1);
});

it('refuses a sixth code request within 15 minutes', async () => {
  const email = createUniqueEmail();
  for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
    await requestCode(email).expect(204);
    clock.advanceTime(MINUTE_MS);
  }

  const response = await requestCode(email);

  expect(response.status).toBe(429);
  expect(response.body.message).toContain('5 in 15 minutes');
});

it('allows an immediate retry after SMTP has failed', async () => {
  const email = createUniqueEmail();
  smtpSink.isAvailable = false;
  await requestCode(email).expect(503);
  smtpSink.isAvailable = true;

  expect((await requestCode(email)).status).toBe(204);
});
