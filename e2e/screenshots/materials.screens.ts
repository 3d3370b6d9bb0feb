import { captureScreen } from '../support/captureScreen';
import { createTestCenter, createTestExam } from '../support/factories';
import { test } from '../support/test';
import { getButton, pressButton, signIn } from '../support/userActions';

async function openPrintMaterial(page, email) {
  await signIn(page, email);
  await pressButton(page, /IT Service.*Approved/);
  await pressButton(page, 'Print material');
  await getButton(page, 'Door notice').waitFor();
}

test('print material', async ({ page, context }) => {
  await openPrintMaterial(page, 'priya@northgate.example');
  await captureScreen(page, 'materials');
  await context.setOffline(true);
  await captureScreen(page, 'materials-offline');
});

test('print material: failed and running downloads', async ({ page }) => {
  const json = {
    code: 'storage_unavailable',
    message: 'Files are temporarily unavailable. Try again in a moment.',
  };
  await page.route('**/materials/*/file', route => route.fulfill({ status: 503, json }));
  // A handler that neither fulfills nor continues the route keeps the request pending.
  await page.route('**/documents/desk-cards', () => undefined);
  await openPrintMaterial(page, 'priya@northgate.example');
  await pressButton(page, 'Proctor instructions');
  await pressButton(page, 'Desk cards');
  await captureScreen(page, 'materials-downloading');
});

test('print material: empty', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  await openPrintMaterial(page, fixture.proctor.email);
  await captureScreen(page, 'materials-empty');
});
