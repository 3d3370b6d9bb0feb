import { captureScreen } from '../support/captureScreen';
import { createTestCenter } from '../support/factories';
import { test } from '../support/test';
import { getButton, getVisibleText, pressButton, pressTab, signIn } from '../support/userActions';

test("a manager's exams", async ({ page }) => {
  await signIn(page, 'maria@northgate.example');
  await getButton(page, 'Continue attendance').waitFor();
  await captureScreen(page, 'exams-manager');

  await pressButton(page, 'Switch center');
  await captureScreen(page, 'exams-switcher');
  await page.getByRole('radio', { name: 'Aegean' }).click();
  await getButton(page, 'Business English').waitFor();
  await captureScreen(page, 'exams-proctor');

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('chemistry');
  await getVisibleText(page, 'No matches').waitFor();
  await captureScreen(page, 'exams-no-matches');
});

test('a center without exams', async ({ page }) => {
  await signIn(page, (await createTestCenter()).manager.email);
  await getVisibleText(page, 'No exams yet').waitFor();
  await captureScreen(page, 'exams-empty');
});

test('loading, error and offline states', async ({ page, context }) => {
  await signIn(page, 'maria@northgate.example');
  await getButton(page, 'Continue attendance').waitFor();

  const pendingRoute = new Promise(resolve => page.route(/filter=approved/, resolve, { times: 1 }));
  await pressTab(page, 'Approved');
  await captureScreen(page, 'exams-loading');
  await (
    await pendingRoute
  ).fulfill({
    status: 503,
    json: {
      code: 'database_unavailable',
      message: 'Invigil is temporarily unavailable. Try again in a moment.',
    },
  });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'exams-error');

  await context.setOffline(true);
  await pressTab(page, 'Pending approval');
  await captureScreen(page, 'exams-offline-empty');
  await pressTab(page, 'Upcoming');
  await captureScreen(page, 'exams-offline');
});
