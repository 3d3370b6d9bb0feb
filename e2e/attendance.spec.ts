import {
  API_URL_PATTERN,
  createStartedExam,
  getToggle,
  markCandidate,
  openAttendance,
  signInToAttendance,
} from './support/attendance';
import { runQuery } from './support/database';
import { expect, test as singlePhoneTest } from './support/test';
import { getButton, getVisibleText, pressButton, signIn } from './support/userActions';

const CANDIDATE_NAMES = ['Ana Ruiz', 'Ben Carter', 'Chloe Martin'];

const test = singlePhoneTest.extend({
  async secondPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

async function listAttendance(exam) {
  const rows = await runQuery(
    'select attendance from candidates where exam_id = $1 order by seat_number',
    [exam.id],
  );
  return rows.map(row => row.attendance);
}

test('marks made in airplane mode appear on another phone after reconnecting', async ({
  page,
  secondPage,
}) => {
  const { proctor, manager, exam } = await createStartedExam(CANDIDATE_NAMES);
  await signInToAttendance(page, proctor);
  await signInToAttendance(secondPage, manager);
  await page.context().setOffline(true);
  await markCandidate(page, 'Ana Ruiz', 'Present');
  await markCandidate(page, 'Ben Carter', 'Absent');
  await expect(getButton(page, '2 to send')).toBeVisible();
  expect(await listAttendance(exam)).toEqual(['unknown', 'unknown', 'unknown']);

  await page.context().setOffline(false);

  await expect(getToggle(secondPage, 'Ana Ruiz', 'Present')).toBeChecked();
  await expect(getToggle(secondPage, 'Ben Carter', 'Absent')).toBeChecked();
});

test("an offline Absent replaces another phone's Present only once confirmed", async ({
  page,
  secondPage,
}) => {
  const { proctor, manager, exam } = await createStartedExam(CANDIDATE_NAMES);
  await signInToAttendance(page, proctor);
  await signInToAttendance(secondPage, manager);
  await page.context().setOffline(true);
  await markCandidate(secondPage, 'Ana Ruiz', 'Present');
  await expect.poll(() => listAttendance(exam)).toContain('present');
  await markCandidate(page, 'Ana Ruiz', 'Present');
  await markCandidate(page, 'Ana Ruiz', 'Absent');

  await page.context().setOffline(false);
  await expect(getToggle(page, 'Ana Ruiz', 'Present')).toBeChecked();
  await pressButton(page, 'Ana Ruiz was marked Present on another phone');
  await expect(getVisibleText(page, /Maria Lindqvist had marked Present at/)).toBeVisible();
  await pressButton(page, 'Mark Absent');

  await expect(getToggle(secondPage, 'Ana Ruiz', 'Absent')).toBeChecked();
});

test('an exam that was never opened can be marked across restarts without the server', async ({
  page,
}) => {
  const { proctor, exam } = await createStartedExam(CANDIDATE_NAMES);
  const prefetchResponse = page.waitForResponse(/incident-notes$/);
  await signIn(page, proctor.email);
  await prefetchResponse;
  await page.route(API_URL_PATTERN, route => route.abort());

  await page.reload();
  await openAttendance(page);
  await markCandidate(page, 'Ana Ruiz', 'Present');
  await page.reload();
  await expect(getVisibleText(page, /^Offline – last updated \d\d:\d\d$/)).toBeVisible();
  await expect(getButton(page, '1 to send')).toBeVisible();
  await page.unroute(API_URL_PATTERN);

  await expect.poll(() => listAttendance(exam)).toEqual(['present', 'unknown', 'unknown']);
});

test('marks whose response was lost are recorded once and show no error', async ({ page }) => {
  const { proctor, exam } = await createStartedExam(CANDIDATE_NAMES);
  await signInToAttendance(page, proctor);
  await page.context().setOffline(true);
  await markCandidate(page, 'Ana Ruiz', 'Present');
  await markCandidate(page, 'Ben Carter', 'Absent');
  await pressButton(page, '2 to send');
  await page.route(/\/attendance$/, route => route.fetch().then(() => route.abort()), { times: 1 });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
  expect(
    await runQuery('select outcome from attendance_updates where exam_id = $1', [exam.id]),
  ).toEqual([{ outcome: 'applied' }, { outcome: 'applied' }]);
});
