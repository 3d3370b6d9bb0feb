import { captureScreen } from '../support/captureScreen';
import { insertRow } from '../support/database';
import { createTestCandidate, createTestCenter, createTestExam } from '../support/factories';
import { test } from '../support/test';
import {
  enterText,
  getButton,
  getVisibleText,
  pickDateTime,
  pressButton,
  pressTab,
  signIn,
} from '../support/userActions';

const LONG_NAME = 'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley de Vere';

async function openStartedExam(page, attendance, centerOverrides = {}) {
  const fixture = await createTestCenter(centerOverrides);
  const exam = await createTestExam(fixture, { status: 'started' });
  await createTestCandidate(exam, 'Amara Okafor', { attendance: 'present' });
  await createTestCandidate(exam, 'Jonas Weber', { attendance });
  await signIn(page, fixture.proctor.email);
  await pressButton(page, /In progress/);
  return exam;
}

function insertIncidentNote(exam, overrides = {}) {
  return insertRow('incident_notes', {
    exam_id: exam.id,
    text: 'Seat 12: phone rang in a bag. Bag removed from the room.',
    recorded_by_name: 'Priya Nair',
    recorded_at: new Date(),
    ...overrides,
  });
}

async function submitCloseout(page) {
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Submit closeout');
}

test('closeout form', async ({ page }) => {
  await insertIncidentNote(await openStartedExam(page, 'unknown'));
  await pressButton(page, 'Closeout report');
  await page.getByText('phone rang').waitFor();
  await captureScreen(page, 'closeout-form');
});

test('closeout form errors', async ({ page }) => {
  await openStartedExam(page, 'unknown', { timezone: 'Europe/Athens' });
  await pressButton(page, 'Closeout report');
  await pickDateTime(page, 'Ended', await getButton(page, 'Started: ').textContent());
  await pressTab(page, 'Yes');
  await pressButton(page, 'Submit closeout');
  await captureScreen(page, 'closeout-form-errors');
});

test('queued and refused closeout', async ({ page, context }) => {
  const exam = await openStartedExam(page, 'absent');
  await pressButton(page, 'Closeout report');
  await getVisibleText(page, '1 present · 1 absent').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'closeout-form-offline');
  await submitCloseout(page);
  await captureScreen(page, 'closeout-report-queued');
  await createTestCandidate(exam, LONG_NAME);
  await context.setOffline(false);
  await getButton(page, 'Review your report').waitFor();
  await captureScreen(page, 'closeout-report-refused');
  await pressButton(page, 'Review your report');
  await captureScreen(page, 'closeout-form-refused');
});

test('submitted closeout with addenda', async ({ page }) => {
  const exam = await openStartedExam(page, 'absent');
  await insertIncidentNote(exam);
  await insertIncidentNote(exam, {
    text: 'A calculator was left at seat 4.',
    recorded_by_name: LONG_NAME,
    is_addendum: true,
  });
  await insertRow('closeout_reports', {
    exam_id: exam.id,
    actual_start: exam.start_at,
    actual_end: new Date(),
    is_addendum: true,
    submitted_by_name: LONG_NAME,
    submitted_at: new Date(),
  });
  await pressButton(page, 'Closeout report');
  await page.getByText('phone rang').waitFor();
  await enterText(page, 'Irregularities', 'Started 2 minutes late.');
  await submitCloseout(page);
  await getButton(page, 'Print report').waitFor();
  await captureScreen(page, 'closeout-report');
  await getVisibleText(page, 'A calculator was left at seat 4.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'closeout-report-addenda');
});

test('incident notes', async ({ page, context }) => {
  await openStartedExam(page, 'unknown');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Incident notes');
  await getVisibleText(page, 'Nothing noted').waitFor();
  await captureScreen(page, 'incident-notes-empty');
  await enterText(page, 'New note', 'Seat 12: phone rang in a bag. Bag removed from the room.');
  await pressButton(page, 'Add note');
  await getVisibleText(page, '1 note').waitFor();
  await getVisibleText(page, 'Waiting to send').waitFor({ state: 'hidden' });
  await context.setOffline(true);
  await enterText(page, 'New note', 'Seat 3 left the room for 4 minutes, escorted.');
  await pressButton(page, 'Add note');
  await captureScreen(page, 'incident-notes-offline');
});
