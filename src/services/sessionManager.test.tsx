import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../test/testApp';
import { pressTab } from '../../test/userActions';

async function launchAndExpireSession() {
  const app = createTestApp();
  await app.launch();
  await screen.findByText('IT Service Essentials');
  app.api.setBehavior('*', {
    errorResponse: { status: 401, code: 'unauthenticated', message: 'Sign in again.' },
  });
  await pressTab(/^Past/);
  return app.device.services;
}

it('asks for a new sign-in after a 401', async () => {
  await launchAndExpireSession();

  expect(await screen.findByText(/^Sign in again to continue/)).toBeOnTheScreen();
});

it('deletes the token and the cached data after a 401', async () => {
  const { tokenStorage, keyValueStorage } = await launchAndExpireSession();

  expect(await tokenStorage.getToken()).toBeNull();
  expect(await keyValueStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^query\./));
});

it('ignores a token that survived a reinstall', async () => {
  const app = createTestApp();
  await app.device.services.tokenStorage.setToken('token-of-previous-install');

  await app.launchSignedOut();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
