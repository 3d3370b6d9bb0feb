import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton } from '../../../test/userActions';

const newPassword = 'new password';

async function submitPassword(password) {
  await enterText('New password', password);
  await pressButton('Save password');
}

async function waitForSavedBody(app) {
  await screen.findByText('Password saved');
  return app.api.getRequests('PUT /me/password')[0].body;
}

it('sends the current password with the new one', async () => {
  const app = createTestApp();
  await app.launch('ChangePassword');
  await enterText('Current password', 'old password');

  await submitPassword(newPassword);

  expect(await waitForSavedBody(app)).toEqual({ currentPassword: 'old password', newPassword });
});

it('needs only the new password when the server asks for no verification', async () => {
  const app = createTestApp();
  app.api.data.passwordStatus.isVerificationRequired = false;
  await app.launch('ChangePassword');

  await submitPassword(newPassword);

  expect(await waitForSavedBody(app)).toEqual({ newPassword });
});

it('sends a mailed code instead of a forgotten password', async () => {
  const app = createTestApp();
  await app.launch('ChangePassword');
  await pressButton(/Email me a code/);
  await enterText('Six-digit code', '004271');

  await submitPassword(newPassword);

  expect(await waitForSavedBody(app)).toEqual({ code: '004271', newPassword });
});

it('refuses a password of 7 characters', async () => {
  await createTestApp().launch('ChangePassword');

  await submitPassword('1234567');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('shows a wrong current password under its field', async () => {
  const app = createTestApp();
  const fieldErrors = { currentPassword: "That isn't your current password." };
  app.api.setBehavior('PUT /me/password', {
    errorResponse: { status: 422, code: 'wrong_password', message: '', details: { fieldErrors } },
  });
  await app.launch('ChangePassword');
  await enterText('Current password', 'wrong');

  await submitPassword(newPassword);

  expect(await screen.findByText(fieldErrors.currentPassword)).toBeOnTheScreen();
});
