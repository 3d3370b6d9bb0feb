import { runQuery } from './support/database';
import {
  createTestCenter,
  createTestExam,
  createTestUser,
  createUniqueEmail,
} from './support/factories';
import { waitForMail } from './support/inbox';
import { createTestInvitation, openInvitationLink, openStaffList } from './support/staffActions';
import { expect, test } from './support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  signIn,
  signUpWithCode,
} from './support/userActions';

test("an invited proctor accepts, and sees the center's exams but no Vouchers tab", async ({
  page,
}) => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  const email = createUniqueEmail('nadia');
  await openStaffList(page, fixture.manager.email);
  await pressButton(page, /^Invite$/);
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send invitation');
  const mail = await waitForMail(email, /Your invitation to Westbrook College/);

  await page.goto(mail.text.match(/http\S+/)[0]);
  const appUrl = await page.getByRole('link', { name: 'Open in Invigil' }).getAttribute('href');
  await openInvitationLink(page, appUrl.replace('invigil://invitations/', ''));
  await pressButton(page, 'Switch account');
  await signUpWithCode(page, email, 'Nadia Rahman');
  await pressButton(page, 'Accept');

  await expect(getVisibleText(page, 'IT Service Essentials')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Vouchers' })).toBeHidden();
});

test('a link opens its invitation in the running app', async ({ page }) => {
  const { center } = await createTestCenter();
  const user = await createTestUser('Nadia Rahman');
  await signIn(page, user.email);

  await openInvitationLink(page, await createTestInvitation(center, user.email));

  await expect(getVisibleText(page, 'Maria Lindqvist invited you to join')).toBeVisible();
});

test('an invitation accepted from the switcher selects its center', async ({ page }) => {
  const { manager } = await createTestCenter();
  const { center } = await createTestCenter({ name: 'York Institute' });
  await createTestInvitation(center, manager.email);
  await openStaffList(page, manager.email);

  await pressButton(page, 'Switch center');
  await pressButton(page, 'York Institute');
  await pressButton(page, 'Accept');

  await expect(getButton(page, 'Current center: York Institute')).toBeVisible();
});

test('a manager who leaves their last center sees Welcome', async ({ page }) => {
  const { manager, proctor } = await createTestCenter();
  await runQuery("update memberships set role = 'manager' where user_id = $1", [proctor.id]);
  await openStaffList(page, manager.email);

  await pressButton(page, 'Maria Lindqvist');
  await pressButton(page, 'Leave center');
  await pressButton(page.getByRole('dialog', { name: 'Leave Westbrook College?' }), 'Leave center');

  await expect(getVisibleText(page, 'Welcome, Maria Lindqvist')).toBeVisible();
});
