import { runQuery } from './support/database';
import { createTestCandidate, createTestCenter, createTestExam } from './support/factories';
import { expect, test } from './support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
  selectOption,
  signIn,
} from './support/userActions';
import { createTestVoucher } from './support/voucherFactories';

async function openVouchers(page, fixture) {
  await signIn(page, fixture.manager.email);
  await pressTab(page, 'Vouchers');
}

function getFilter(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

test('an assigned voucher moves to the Scheduled filter', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestCandidate(await createTestExam(fixture), 'Ana Ruiz');
  const { code } = await createTestVoucher(fixture);
  await openVouchers(page, fixture);

  await pressButton(page, `Assign ${code}`);
  await page.getByRole('radio', { name: 'Ana Ruiz' }).click();
  await pressButton(page, 'Assign to Ana Ruiz');

  await expect(getVisibleText(page, 'No vouchers to assign')).toBeVisible();
  await getFilter(page, 'Scheduled 1').click();
  await expect(getVisibleText(page, code)).toBeVisible();
  await expect(getButton(page, 'Ana Ruiz')).toBeVisible();
});

test('an unassigned voucher returns to the Not yet scheduled filter', async ({ page }) => {
  const fixture = await createTestCenter();
  const candidate = await createTestCandidate(await createTestExam(fixture), 'Ana Ruiz');
  const { code } = await createTestVoucher(fixture, { candidate_id: candidate.id });
  await openVouchers(page, fixture);
  await getFilter(page, 'Scheduled 1').click();

  await pressButton(page, `Unassign ${code}`);
  await pressButton(page, /^Unassign$/);

  await getFilter(page, 'Not yet scheduled 1').click();
  await expect(getVisibleText(page, code)).toBeVisible();
});

test('a fulfilled order adds its vouchers', async ({ page }) => {
  const fixture = await createTestCenter();
  await openVouchers(page, fixture);
  await pressButton(page, 'Order vouchers');
  await selectOption(page, 'Exam', 'IT Service Essentials');
  await enterText(page, 'Quantity', '12');
  await pressButton(page, 'Send order');
  await expect(getVisibleText(page, '1 waiting for the awarding body')).toBeVisible();

  await runQuery("update voucher_orders set status = 'fulfilled' where center_id = $1", [
    fixture.center.id,
  ]);

  // Returning to a screen refetches its stale queries.
  await expect(async () => {
    await pressTab(page, 'Exams');
    await pressTab(page, 'Vouchers');
    await expect(getFilter(page, 'Not yet scheduled 12')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('assigning vouchers to a whole exam offers to order the missing ones', async ({ page }) => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  for (const name of ['Ana Ruiz', 'Bo Li', 'Elif Kaya']) {
    await createTestCandidate(exam, name);
  }
  await createTestVoucher(fixture);
  await signIn(page, fixture.manager.email);
  await pressButton(page, 'IT Service Essentials');

  await pressButton(page, 'More actions');
  await pressButton(page, '3 needed · 1 available');
  await pressButton(page, /^Assign vouchers$/);
  await pressButton(page, 'Order 2 vouchers');
  await pressButton(page, 'Send order');

  await expect(getVisibleText(page, 'Order for 2 vouchers sent')).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the expiry date of a voucher in Berlin is not shifted', async ({ page }) => {
    const year = new Date().getFullYear() + 1;
    const fixture = await createTestCenter({ timezone: 'Europe/Berlin' });
    await createTestVoucher(fixture, { expires_at: `${year}-06-30` });

    await openVouchers(page, fixture);

    await expect(getVisibleText(page, `Expires 30 Jun ${year}`)).toBeVisible();
  });
});
