import argon2 from 'argon2';
import { expect, it, vi } from 'vitest';
import { createUserWithPassword } from '../../../test/factories.js';
import { anonymousClient, createApiClient } from '../../../test/testServer.js';

const PASSWORD = 'correct password';

function signIn(email, password) {
  return anonymousClient.post('/auth/login', { email, password });
}

it('returns a token that identifies the user', async () => {
  const user = await createUserWithPassword(PASSWORD);

  const response = await signIn(user.email, PASSWORD);

  expect((await createApiClient(response.body.token).get('/me')).body.id).toBe(user.id);
});

it('gives the same 401 for a wrong password and an unknown address', async () => {
  const user = await createUserWithPassword(PASSWORD);

  const wrongPasswordResponse = await signIn(user.email, 'wrong password').expect(401);
  const unknownAddressResponse = await signIn('unknown@example.com', PASSWORD).expect(401);

  expect(wrongPasswordResponse.body).toEqual(unknownAddressResponse.body);
});

it('refuses the right password after 10 failures', async () => {
  const user = await createUserWithPassword(PASSWORD);
  await Promise.all(Array.from({ length: 10 }, () => signIn(user.email, 'wrong').expect(401)));

  const response = await signIn(user.email, PASSWORD);

  expect(response.status).toBe(429);
  expect(response.body.message).toContain('10 in 15 minutes');
});

it('does not count successful sign-ins as failures', async () => {
  const user = await createUserWithPassword(PASSWORD);
  await Promise.all(Array.from({ length: 10 }, () => signIn(user.email, PASSWORD)));

  expect((await signIn(user.email, PASSWORD)).status).toBe(200);
});

it('refuses a password that is replaced while it is verified', async () => {
  const user = await createUserWithPassword(PASSWORD);
  vi.spyOn(argon2, 'verify').mockImplementationOnce(async () => {
    await user.put('/me/password', { currentPassword: PASSWORD, newPassword: 'new password' });
    return true;
  });

  const response = await signIn(user.email, PASSWORD);

  expect(response.status).toBe(401);
});
