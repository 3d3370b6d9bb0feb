import { captureScreen } from '../support/captureScreen';
import { runQuery } from '../support/database';
import { serverEnvironment } from '../support/environment';
import { createTestCenter, createTestUser, DAY_MS, getTimeAfter } from '../support/factories';
import { createTestInvitation, openInvitationLink, openStaffList } from '../support/staffActions';
import { test } from '../support/test';
import { enterText, getButton, getVisibleText, pressButton, signIn } from '../support/userActions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa Cruz';

test('staff list', async ({ page }) => {
  await openStaffList(page, 'maria@northgate.example');
  await captureScreen(page, 'staff-list');

  await pressButton(page, 'Priya Nair');
  await pressButton(page, 'Revoke access');
  await getVisibleText(page, 'Revoke access for Priya Nair?').waitFor();
  await captureScreen(page, 'staff-revoke');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Invite$/);
  await enterText(page, 'Email', 'jonas@northgate.example');
  await captureScreen(page, 'staff-invite');
});

test('revoked member and last manager', async ({ page }) => {
  const { manager, trainer } = await createTestCenter();
  await runQuery('update users set display_name = $1 where id = $2', [LONG_NAME, trainer.id]);
  await runQuery("update memberships set status = 'revoked' where user_id = $1", [trainer.id]);
  await openStaffList(page, manager.email);
  await getButton(page, LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-revoked');

  await pressButton(page, 'Maria Lindqvist');
  await captureScreen(page, 'staff-last-manager');
});

test('received invitation', async ({ page }) => {
  const { center } = await createTestCenter();
  const { email } = await createTestUser('Nadia Rahman');
  const token = await createTestInvitation(center, email);
  await page.goto(`${serverEnvironment.PUBLIC_URL}/join/${token}`);
  await captureScreen(page, 'staff-invitation-page');

  await signIn(page, email);
  await captureScreen(page, 'staff-welcome-invited');

  await pressButton(page, 'Westbrook College');
  await getButton(page, 'Accept').waitFor();
  await captureScreen(page, 'staff-invitation');
});

test('unusable invitations', async ({ page }) => {
  const { center } = await createTestCenter();
  const { email } = await createTestUser('Nadia Rahman');
  await signIn(page, email);

  await openInvitationLink(
    page,
    await createTestInvitation(center, email, { expires_at: getTimeAfter(-DAY_MS) }),
  );
  await getVisibleText(page, 'This invitation has expired').waitFor();
  await captureScreen(page, 'staff-invitation-expired');

  await openInvitationLink(page, await createTestInvitation(center, 'nadia@westbrook.example'));
  await getButton(page, 'Switch account').waitFor();
  await captureScreen(page, 'staff-invitation-other-address');

  await openInvitationLink(page, 'withdrawn');
  await getVisibleText(page, 'This invitation is no longer valid').waitFor();
  await captureScreen(page, 'staff-invitation-withdrawn');
});
