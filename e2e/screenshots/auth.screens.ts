import { captureScreen } from '../support/captureScreen';
import { createUniqueEmail } from '../support/factories';
import { waitForMail } from '../support/inbox';
import { test } from '../support/test';
import { enterText, getVisibleText, pressButton } from '../support/userActions';

test('sign-in by password', async ({ page }) => {
  await page.goto('/');
  await enterText(page, 'Email', 'maria@northgate.example');
  await enterText(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await getVisibleText(page, 'Email or password is wrong.').waitFor();
  await captureScreen(page, 'auth-sign-in');
});

test('first sign-in by code', async ({ page }) => {
  const email = createUniqueEmail('nora');
  await page.goto('/');
  await enterText(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  await enterText(page, 'Six-digit code', '4817');
  await captureScreen(page, 'auth-code');

  const mail = await waitForMail(email, /sign-in code/);
  await enterText(page, 'Six-digit code', mail.text.match(/\d{6}/)[0]);
  await getVisibleText(page, 'Full name').waitFor();
  await captureScreen(page, 'auth-profile');
});
