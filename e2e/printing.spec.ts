import { expect, test } from './support/test';
import { getButton, pressButton, pressTab, signIn } from './support/userActions';

async function openPrintMaterial(page) {
  await signIn(page, 'priya@northgate.example');
  await pressButton(page, /IT Service.*Approved/);
  await pressButton(page, 'Print material');
}

function getPrintFrame(page) {
  return page.getByTestId('print-frame');
}

test("hands the awarding body's PDF to the print dialog", async ({ page }) => {
  await openPrintMaterial(page);

  await pressButton(page, 'Proctor instructions');

  const fileUrl = await getPrintFrame(page).getAttribute('src');
  expect(await page.evaluate(async url => (await fetch(url)).text(), fileUrl)).toMatch(/^%PDF-/);
});

test('keeps the question paper locked before its release', async ({ page }) => {
  await openPrintMaterial(page);

  await expect(getButton(page, /Question paper.*Available/)).toBeDisabled();
});

test('hands the attendance register to the print dialog', async ({ page }) => {
  await openPrintMaterial(page);

  await pressButton(page, 'Attendance register');

  await expect(getPrintFrame(page).contentFrame().locator('thead')).toContainText('16 candidates');
});

test('hands the submitted closeout report to the print dialog', async ({ page }) => {
  await signIn(page, 'priya@northgate.example');
  await pressTab(page, 'Past');
  await pressButton(page, /IT Service.*Closed out/);
  await pressButton(page, 'Closeout report');

  await pressButton(page, 'Print report');

  await expect(getPrintFrame(page).contentFrame().locator('body')).toContainText(
    'Started 2 minutes late.',
  );
});
