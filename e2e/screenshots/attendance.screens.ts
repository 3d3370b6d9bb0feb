import { createStartedExam, markCandidate, signInToAttendance } from '../support/attendance';
import { captureScreen } from '../support/captureScreen';
import { runQuery } from '../support/database';
import { test } from '../support/test';
import { enterText, getVisibleText, pressButton, pressTab } from '../support/userActions';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Ortiz';
const CANDIDATE_NAMES = [
  'Amara Okafor',
  'Daniel Kim',
  'Elif Kaya',
  'Jonas Weber',
  'Lucía Fernández',
  LONG_NAME,
  'Sofia Rossi',
];

async function createExamWithRoster() {
  const fixture = await createStartedExam(CANDIDATE_NAMES);
  await runQuery(
    `update candidates
     set registered = true, registered_at = now(), id_doc_type = 'passport',
       id_doc_last4 = 4821 + 613 * seat_number, extra_time_min = 15 * (seat_number = 4)::int
     where exam_id = $1 and seat_number <> 5`,
    [fixture.exam.id],
  );
  return fixture;
}

async function markOffline(page, proctor) {
  await signInToAttendance(page, proctor);
  await page.context().setOffline(true);
  await markCandidate(page, 'Amara Okafor', 'Present');
  await markCandidate(page, 'Daniel Kim', 'Present');
  await markCandidate(page, 'Elif Kaya', 'Absent');
}

test('attendance offline', async ({ page }) => {
  const { proctor } = await createExamWithRoster();
  await markOffline(page, proctor);
  await captureScreen(page, 'attendance-offline');
  await pressTab(page, 'Not marked');
  await enterText(page, 'Search name or seat', 'fe');
  await captureScreen(page, 'attendance-filtered');
  await pressButton(page, 'Mark the rest…');
  await captureScreen(page, 'attendance-mark-rest');
  await pressButton(page, 'Mark the rest Absent');
  await getVisibleText(page, 'Mark 4 candidates Absent?').waitFor();
  await captureScreen(page, 'attendance-mark-rest-confirm');
});

test('sync with pending marks and a conflict', async ({ page, browser }) => {
  const { proctor, manager } = await createExamWithRoster();
  await markOffline(page, proctor);
  await pressButton(page, '3 to send');
  await captureScreen(page, 'sync-pending');
  await pressButton(page, 'Back');

  const secondPage = await browser.newPage();
  await signInToAttendance(secondPage, manager);
  await Promise.all([
    secondPage.waitForResponse(/\/attendance$/),
    markCandidate(secondPage, 'Elif Kaya', 'Present'),
  ]);
  await secondPage.close();
  await page.context().setOffline(false);
  await getVisibleText(page, /on another phone/).waitFor();
  await captureScreen(page, 'attendance-conflict');
  await pressButton(page, /on another phone/);
  await captureScreen(page, 'sync-conflict');
  await pressButton(page, 'Keep Present');
  await captureScreen(page, 'sync-empty');
});

test('marks that arrive after the closeout', async ({ page }) => {
  const { proctor, exam } = await createExamWithRoster();
  await markOffline(page, proctor);
  await runQuery("update candidates set attendance = 'absent' where exam_id = $1", [exam.id]);
  await runQuery("update exams set status = 'closed_out' where id = $1", [exam.id]);
  await page.context().setOffline(false);
  await getVisibleText(page, /Attendance is locked/).waitFor();
  await captureScreen(page, 'attendance-locked');
  await pressButton(page, 'Done');
  await captureScreen(page, 'exams-sync-notice');
  await pressButton(page, /need your attention/);
  await captureScreen(page, 'sync-refused');
});

test('attendance in a full hall', async ({ page, context }) => {
  await signInToAttendance(page, { email: 'priya@northgate.example' });
  await captureScreen(page, 'attendance');
  await context.setOffline(true);
  await markCandidate(page, 'Jonas Weber', 'Present');
  await captureScreen(page, 'attendance-pending');
});
