import { insertRow, runQuery } from './support/database';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createUniqueEmail,
  getTimeAfter,
  MINUTE_MS,
} from './support/factories';
import { waitForMail } from './support/inbox';
import { chooseListFile, createUnsentInvitation, LIST_LABEL } from './support/invitations';
import { expect, test } from './support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
  signIn,
} from './support/userActions';

async function openExam(page, user) {
  await signIn(page, user.email);
  await pressButton(page, 'IT Service Essentials');
}

test('an invited candidate gets a mail with a registration code', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  const email = createUniqueEmail('sofia');
  await openExam(page, fixture.proctor);

  await pressButton(page, 'Invite candidates');
  await pressTab(page, 'One person');
  await enterText(page, 'Full name', 'Sofia Rossi');
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send invitation');

  expect((await waitForMail(email, /^Invitation/)).text).toMatch(/code: \w{4}-\w{4}-\w{4}/);
});

test('a manager invites 30 pasted candidates with vouchers in five taps', async ({ page }) => {
  const fixture = await createTestCenter();
  const hall = await insertRow('rooms', { venue_id: fixture.venue.id, name: 'Hall', capacity: 30 });
  await createTestExam(fixture, { room_id: hall.id });
  const order = await insertRow('voucher_orders', {
    center_id: fixture.center.id,
    product_id: fixture.product.id,
    quantity: 30,
    status: 'fulfilled',
  });
  await expect
    .poll(() => runQuery('select from vouchers where order_id = $1', [order.id]))
    .toHaveLength(30);
  const lines = Array.from({ length: 30 }, () => `Ana Ruiz\t${createUniqueEmail('ana')}`);
  await openExam(page, fixture.manager);

  await pressButton(page, 'Invite candidates');
  await page.getByLabel(LIST_LABEL).click();
  await page.keyboard.insertText(lines.join('\n'));
  await page.getByRole('switch', { name: 'Assign vouchers' }).check();
  await pressButton(page, 'Send 30 invitations');

  await expect(getVisibleText(page, 'Sending 30 invitations · 30 vouchers assigned')).toBeVisible();
});

test('candidates from a CSV file join the roster', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  await openExam(page, fixture.trainer);

  await pressButton(page, 'Invite candidates');
  await chooseListFile(page, `No;Name;E-mail\r\n1;Inés Díaz;${createUniqueEmail('ines')}\r\n`);
  await pressButton(page, 'Send 1 invitation');

  await pressTab(page, 'Non-registered 1');
  await expect(getButton(page, 'Inés Díaz')).toContainText('Invited');
});

test('a second reminder is blocked and shows the next allowed time', async ({ page }) => {
  const fixture = await createTestCenter();
  const candidate = await createTestCandidate(await createTestExam(fixture), 'Jonas Weber');
  await openExam(page, fixture.proctor);

  await pressButton(page, 'Send reminder');

  await waitForMail(candidate.email, /^Reminder/);
  await expect(getButton(page, /Send reminder.*Next allowed \d\d:\d\d/)).toBeDisabled();
});

test('invitations and reminders are disabled after the deadline', async ({ page }) => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { registration_deadline: getTimeAfter(-MINUTE_MS) });
  await createTestCandidate(exam, 'Jonas Weber');

  await openExam(page, fixture.proctor);

  await expect(getButton(page, /Invite candidates.*Registration closed/)).toBeDisabled();
  await expect(getButton(page, /Send reminder.*Registration closed/)).toBeDisabled();
});

test('a failed invitation is sent on retry', async ({ page }) => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  const candidate = await createUnsentInvitation(exam, 'Wei Zhang');
  await openExam(page, fixture.proctor);

  await pressButton(page, 'Retry for Wei Zhang');

  await waitForMail(candidate.email, /^Invitation/);
  await expect(getButton(page, 'Retry for Wei Zhang')).toBeHidden();
});
