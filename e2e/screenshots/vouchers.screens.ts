import { captureScreen } from '../support/captureScreen';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  DAY_MS,
  getTimeAfter,
} from '../support/factories';
import { test } from '../support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
  signIn,
} from '../support/userActions';
import { createTestVoucher } from '../support/voucherFactories';

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith';

async function openVouchers(page, email = 'maria@northgate.example') {
  await signIn(page, email);
  await pressTab(page, 'Vouchers');
}

test('vouchers in each state', async ({ page }) => {
  await openVouchers(page);
  await getButton(page, /^Assign/).waitFor();
  await captureScreen(page, 'vouchers');

  await pressTab(page, /^Scheduled/);
  await getButton(page, 'Unassign').waitFor();
  await captureScreen(page, 'vouchers-scheduled');
  await pressTab(page, 'Redeemed');
  await captureScreen(page, 'vouchers-redeemed');

  await pressTab(page, 'Not yet scheduled');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('daniel');
  await getButton(page, 'in Scheduled').waitFor();
  await captureScreen(page, 'vouchers-search');
});

test('expiring vouchers and the candidate picker', async ({ page }) => {
  await openVouchers(page);
  await pressButton(page, 'expire within 30 days');
  await captureScreen(page, 'vouchers-expiring');

  await pressButton(page, /^Assign/);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'vouchers-picker');
});

test('orders', async ({ page }) => {
  await openVouchers(page);
  await pressButton(page, 'Orders');
  await getVisibleText(page, 'Submitted').waitFor();
  await captureScreen(page, 'vouchers-orders');

  await pressButton(page, 'Order vouchers');
  await captureScreen(page, 'vouchers-order');
  await enterText(page, 'Quantity', '250');
  await pressButton(page, 'Send order');
  await captureScreen(page, 'vouchers-order-errors');
});

test('a center without vouchers', async ({ page }) => {
  await openVouchers(page, (await createTestCenter()).manager.email);
  await getVisibleText(page, 'No vouchers to assign').waitFor();
  await captureScreen(page, 'vouchers-empty');

  await pressButton(page, 'Orders');
  await captureScreen(page, 'vouchers-orders-empty');
});

test('an expired voucher and an empty picker', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestVoucher(fixture, { expires_at: getTimeAfter(22 * DAY_MS) });
  await createTestVoucher(fixture, { expires_at: getTimeAfter(-3 * DAY_MS) });
  await openVouchers(page, fixture.manager.email);
  await getVisibleText(page, 'Expired').waitFor();
  await captureScreen(page, 'vouchers-expired');

  await pressButton(page, /^Assign/);
  await captureScreen(page, 'vouchers-picker-empty');
});

test("an exam's and a candidate's vouchers", async ({ page }) => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture);
  await createTestCandidate(exam, LONG_NAME);
  await createTestCandidate(exam, 'Ana Ruiz');
  await createTestVoucher(fixture);
  await openVouchers(page, fixture.manager.email);
  await pressButton(page, /^Assign/);
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureScreen(page, 'vouchers-picker-long-name');

  await pressButton(page, 'Assign to');
  await pressTab(page, /^Scheduled/);
  await pressButton(page, LONG_NAME);
  await getButton(page, 'Remove').scrollIntoViewIfNeeded();
  await captureScreen(page, 'vouchers-candidate-assigned');
  await pressButton(page, 'Unassign');
  await captureScreen(page, 'vouchers-unassign');

  await pressButton(page, /^Unassign$/);
  await getVisibleText(page, '1 available').scrollIntoViewIfNeeded();
  await captureScreen(page, 'vouchers-candidate');

  await pressButton(page, 'Back');
  await pressTab(page, 'Exams');
  await pressButton(page, 'IT Service Essentials');
  await pressButton(page, 'More actions');
  await pressButton(page, '2 needed');
  await pressButton(page, /^Assign vouchers$/);
  await getButton(page, 'Order 1 voucher').waitFor();
  await captureScreen(page, 'vouchers-shortfall');
});
