import { runQuery } from './support/database';
import { createTestCenter } from './support/factories';
import { waitForMail } from './support/inbox';
import { expect, test } from './support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
  signIn,
} from './support/userActions';

const NEW_PASSWORD = 'a brand new password';

async function openSettings(page, role) {
  const fixture = await createTestCenter();
  await signIn(page, fixture[role].email);
  await pressTab(page, 'Settings');
  return fixture;
}

async function deleteUser(page) {
  await pressButton(page, 'Password and account');
  await pressButton(page, 'Delete account');
  await getVisibleText(page, 'Delete your account?').waitFor();
  await pressButton(page, 'Delete account');
}

test('saves a visibility switch', async ({ page }) => {
  const { center } = await openSettings(page, 'manager');

  await page.getByRole('switch', { name: 'Trainers see results' }).click();

  await expect
    .poll(() => runQuery('select * from test_centers where id = $1', [center.id]))
    .toMatchObject([{ allow_preliminary_trainer: true, allow_preliminary_proctor: false }]);
});

test('signs in with a password that was reset by code', async ({ page }) => {
  const { proctor } = await openSettings(page, 'proctor');
  await pressButton(page, 'Password and account');
  await pressButton(page, 'Change password');
  await pressButton(page, 'Email me a code');
  const { text } = await waitForMail(proctor.email, /sign-in code/);
  await enterText(page, 'Six-digit code', text.match(/\d{6}/)[0]);
  await enterText(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await getButton(page, 'Delete account').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');

  await enterText(page, 'Email', proctor.email);
  await enterText(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(getVisibleText(page, 'No exams yet')).toBeVisible();
});

test('returns to sign-in after a proctor deletes their account', async ({ page }) => {
  await openSettings(page, 'proctor');

  await deleteUser(page);

  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test("refuses to delete the last manager's account", async ({ page }) => {
  await openSettings(page, 'manager');

  await deleteUser(page);

  await expect(page.getByText("You're the last manager of Westbrook College")).toBeVisible();
});
