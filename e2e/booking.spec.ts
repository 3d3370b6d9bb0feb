import { runQuery } from './support/database';
import {
  createTestCenter,
  createTestExam,
  DAY_MS,
  getTimeAfter,
  MINUTE_MS,
} from './support/factories';
import { expect, test } from './support/test';
import {
  getVisibleText,
  pickDateTime,
  pressButton,
  selectOption,
  signIn,
} from './support/userActions';

const EXAM_DATE = getTimeAfter(10 * DAY_MS)
  .toISOString()
  .slice(0, 10);

async function submitBooking(page, startTime) {
  await pressButton(page, 'Book exam');
  await selectOption(page, 'Exam', 'IT Service Essentials');
  await pickDateTime(page, 'Date', EXAM_DATE);
  await pickDateTime(page, 'Start', startTime);
  const responsePromise = page.waitForResponse(response => response.request().method() === 'POST');
  await pressButton(page, 'Send for approval');
  return responsePromise;
}

async function openExam(page, overrides = {}) {
  const fixture = await createTestCenter();
  await createTestExam(fixture, overrides);
  await signIn(page, fixture.manager.email);
  await pressButton(page, 'IT Service Essentials');
}

async function openMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

test('rejects a second exam that overlaps the first in the same room', async ({ page }) => {
  await signIn(page, (await createTestCenter()).manager.email);
  await submitBooking(page, '10:00');
  await page.getByRole('heading', { name: 'IT Service Essentials' }).waitFor();
  await pressButton(page, 'Back');

  const response = await submitBooking(page, '10:30');

  expect(response.status()).toBe(409);
  await expect(getVisibleText(page, 'Room already booked at this time')).toBeVisible();
});

test("stores a booking in the center's time zone, not the phone's", async ({ page }) => {
  const { center, manager } = await createTestCenter({ country: 'JP', timezone: 'Asia/Tokyo' });
  await signIn(page, manager.email);

  await submitBooking(page, '10:00');

  expect(await runQuery('select start_at from exams where center_id = $1', [center.id])).toEqual([
    { start_at: new Date(`${EXAM_DATE}T01:00:00Z`) },
  ]);
});

test('counts down to a deadline that is 1 h 30 min away', async ({ page }) => {
  await openExam(page, { registration_deadline: getTimeAfter(90 * MINUTE_MS) });
  await page.getByRole('heading', { name: 'IT Service Essentials' }).waitFor();

  await expect(getVisibleText(page, 'Registration closes in 0 d 1 h 30 m')).toBeVisible();
});

test("shows a change of proctor in the exam's history", async ({ page }) => {
  await openExam(page);
  await openMenuAction(page, 'Edit exam');
  await selectOption(page, 'Proctor', 'Maria Lindqvist');
  await pressButton(page, 'Save changes');

  await openMenuAction(page, 'History');

  await expect(getVisibleText(page, 'New proctor')).toBeVisible();
});
