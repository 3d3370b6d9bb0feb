import { captureScreen } from '../support/captureScreen';
import { createTestCenter } from '../support/factories';
import { test } from '../support/test';
import { getVisibleText, pressButton, pressTab, signIn } from '../support/userActions';

test("a manager's settings", async ({ page }) => {
  await signIn(page, 'maria@northgate.example');
  await pressTab(page, 'Settings');
  await captureScreen(page, 'settings-manager');

  await pressButton(page, 'Maria Lindqvist');
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Back');

  await pressButton(page, 'Appearance');
  await captureScreen(page, 'settings-appearance');
});

test("a proctor's account", async ({ page }) => {
  await signIn(page, (await createTestCenter()).proctor.email);
  await pressTab(page, 'Settings');
  await pressButton(page, 'Password and account');
  await captureScreen(page, 'settings-account');

  await pressButton(page, 'Change password');
  await getVisibleText(page, 'Current password').waitFor();
  await captureScreen(page, 'settings-password');

  await pressButton(page, 'Email me a code');
  await getVisibleText(page, 'Six-digit code').waitFor();
  await captureScreen(page, 'settings-password-code');
});
