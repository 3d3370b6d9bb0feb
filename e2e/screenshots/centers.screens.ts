import { captureScreen } from '../support/captureScreen';
import { createTestUser } from '../support/factories';
import { openCenterTab } from '../support/staffActions';
import { test } from '../support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
  selectOption,
  signIn,
} from '../support/userActions';

const LONG_NAME = 'International Institute of Professional Studies, Westminster';

test('first center', async ({ page }) => {
  await signIn(page, (await createTestUser('Nora Haddad')).email);
  await captureScreen(page, 'centers-welcome');

  await pressButton(page, 'Create a center');
  await enterText(page, 'Center name', LONG_NAME);
  await captureScreen(page, 'centers-create');

  await selectOption(page, 'Country', 'Australia');
  await pressButton(page, 'Time zone: ');
  await captureScreen(page, 'centers-time-zone');

  await page.getByRole('radio', { name: 'Brisbane' }).click();
  await pressButton(page, 'Create center');
  await pressTab(page, 'Center');
  await getVisibleText(page, 'No venues yet').waitFor();
  await captureScreen(page, 'centers-empty');

  await pressButton(page, 'Add venue');
  await enterText(page, 'Venue name', 'Main campus');
  await enterText(page, 'Address', '12 Northgate Road, Brisbane');
  await captureScreen(page, 'centers-new-venue');

  await pressButton(page, 'Add venue');
  await enterText(page, 'Room name', 'Hall A');
  await enterText(page, 'Capacity', '120');
  await captureScreen(page, 'centers-new-room');

  await pressButton(page, 'Add room');
  await pressTab(page, 'Exams');
  await getVisibleText(page, 'Venue and room added').waitFor();
  await captureScreen(page, 'centers-checklist');
});

test('Center tab', async ({ page }) => {
  await openCenterTab(page, 'maria@northgate.example');
  await getVisibleText(page, 'Riverside annex').waitFor();
  await captureScreen(page, 'centers-venues');

  await pressButton(page, 'London time');
  await captureScreen(page, 'centers-edit');
});

test('room that an exam needs', async ({ page }) => {
  await openCenterTab(page, 'maria@northgate.example');
  await pressButton(page, /^Hall A/);
  await enterText(page, 'Capacity', '50');
  await pressButton(page, 'Save');
  await page.getByText('Keep at least that many seats.').waitFor();
  await captureScreen(page, 'centers-room-capacity');

  await pressButton(page, 'Delete room');
  await pressButton(page.getByRole('dialog'), 'Delete room');
  await getButton(page, 'View exam').waitFor();
  await captureScreen(page, 'centers-room-in-use');
});
