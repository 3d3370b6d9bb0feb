import { insertRow } from './support/database';
import { createTestCenter, createTestExam, createUniqueEmail } from './support/factories';
import { createFirstCenter, openCenterTab } from './support/staffActions';
import { expect, test } from './support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  pressTab,
  signUpWithCode,
} from './support/userActions';

async function deleteSelectedCenter(page) {
  await pressButton(page, 'London time');
  await pressButton(page, 'Delete center');
  await pressButton(page.getByRole('dialog'), 'Delete center');
}

test('a new manager creates a center, a venue and a room, and sees them in the Center tab', async ({
  page,
}) => {
  await page.goto('/');
  await signUpWithCode(page, createUniqueEmail('nora'), 'Nora Haddad');

  await createFirstCenter(page);
  await pressTab(page, 'Center');

  await expect(getButton(page, /^Harbour Skills Academy/)).toBeVisible();
  await expect(getVisibleText(page, '1 Quay Street, Bristol')).toBeVisible();
  await expect(getButton(page, /^Studio 20 seats/)).toBeVisible();
});

test('a second center opens on its Exams tab', async ({ page }) => {
  const { manager } = await createTestCenter();
  await openCenterTab(page, manager.email);

  await pressButton(page, 'Switch center');
  await pressButton(page, 'Create a center');
  await enterText(page, 'Center name', 'York Institute');
  await pressButton(page, 'Create center');

  await expect(getButton(page, 'Current center: York Institute')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No exams yet' })).toBeVisible();
});

test('deleting the last center leads to Welcome', async ({ page }) => {
  const { manager } = await createTestCenter();
  await openCenterTab(page, manager.email);

  await deleteSelectedCenter(page);

  await expect(getVisibleText(page, 'Welcome, Maria Lindqvist')).toBeVisible();
});

test('deleting the selected center selects the remaining one', async ({ page }) => {
  const { manager } = await createTestCenter();
  const { center } = await createTestCenter({ name: 'York Institute' });
  await insertRow('memberships', { center_id: center.id, user_id: manager.id, role: 'proctor' });
  await openCenterTab(page, manager.email);

  await deleteSelectedCenter(page);

  await expect(getButton(page, 'Current center: York Institute')).toBeVisible();
});

test('a refused room deletion leads to the exam that needs the room', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestExam(fixture);
  await openCenterTab(page, fixture.manager.email);

  await pressButton(page, /^Room 2/);
  await pressButton(page, 'Delete room');
  await pressButton(page.getByRole('dialog'), 'Delete room');
  await pressButton(page, 'View exam');

  await expect(page.getByRole('heading', { name: 'IT Service Essentials' })).toBeVisible();
});
