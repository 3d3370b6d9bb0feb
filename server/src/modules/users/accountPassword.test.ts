import { expect, it } from 'vitest';
import { createTestUser, createUserWithPassword } from '../../../test/factories.js';
import { anonymousClient, clock, createApiClient, db, smtpSink } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/time.js';
import { createSession } from '../auth/sessionService.js';

const currentPassword = 'old password';
const newPassword = 'new password';

async function createOtherSession(user, method) {
  return createApiClient(await createSession(db, user.id, method, clock.now()));
}

async function canSignIn({ email }, password) {
  return (await anonymousClient.post('/auth/login', { email, password })).ok;
}

it('sets a first password without verification', async () => {
  const user = await createTestUser();

  await user.put('/me/password', { newPassword });

  expect(await canSignIn(user, newPassword)).toBe(true);
});

it('changes the password with the current one', async () => {
  const user = await createUserWithPassword(currentPassword);

  await user.put('/me/password', { currentPassword, newPassword });

  expect(await canSignIn(user, newPassword)).toBe(true);
});

it('changes the password with a mailed code', async () => {
  const user = await createUserWithPassword(currentPassword);
  await anonymousClient.post('/auth/code', { email: user.email });
  const [code] = smtpSink.getMessagesTo(user.email)[0].text.match(/\d{6}/);

  await user.put('/me/password', { code, newPassword });

  expect(await canSignIn(user, newPassword)).toBe(true);
});

it.each([
  { label: 'no current password', body: {}, fieldName: 'currentPassword' },
  { label: 'a wrong password', body: { currentPassword: 'wrong' }, fieldName: 'currentPassword' },
  { label: 'a wrong code', body: { code: '004271' }, fieldName: 'code' },
])('answers $label with 422 for that field', async ({ body, fieldName }) => {
  const user = await createUserWithPassword(currentPassword);

  const response = await user.put('/me/password', { ...body, newPassword });

  expect(response.status).toBe(422);
  expect(response.body.details.fieldErrors).toHaveProperty(fieldName);
});

it.each([
  [10, 204],
  [11, 422],
])(
  'answers a reset %i minutes after a code sign-in with %i',
  async (minuteCount, expectedStatus) => {
    const codeSession = await createOtherSession(
      await createUserWithPassword(currentPassword),
      'code',
    );
    clock.advanceTime(minuteCount * MINUTE_MS);

    const response = await codeSession.put('/me/password', { newPassword });

    expect(response.status).toBe(expectedStatus);
  },
);

it('tells the app that a recent code sign-in needs no verification', async () => {
  const codeSession = await createOtherSession(
    await createUserWithPassword(currentPassword),
    'code',
  );

  const response = await codeSession.get('/me/password');

  expect(response.body).toEqual({ isVerificationRequired: false });
});

it.each([
  [7, 422],
  [8, 204],
  [128, 204],
  [129, 422],
])('answers a password of %i characters with %i', async (length, expectedStatus) => {
  const user = await createTestUser();

  const response = await user.put('/me/password', { newPassword: 'a'.repeat(length) });

  expect(response.status).toBe(expectedStatus);
});

it("signs out only the user's other phones", async () => {
  const user = await createUserWithPassword(currentPassword);
  const otherPhone = await createOtherSession(user, 'password');

  await user.put('/me/password', { currentPassword, newPassword });

  expect((await user.get('/me')).status).toBe(200);
  expect((await otherPhone.get('/me')).status).toBe(401);
});
