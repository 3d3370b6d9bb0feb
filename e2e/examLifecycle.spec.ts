import { execSync } from 'node:child_process';
import { markCandidate, openAttendance } from './support/attendance';
import { runQuery } from './support/database';
import { ROOT_DIRECTORY, serverEnvironment } from './support/environment';
import { createUniqueEmail } from './support/factories';
import { waitForMail } from './support/inbox';
import { submitRegistrationForm } from './support/registration';
import { createFirstCenter } from './support/staffActions';
import { expect, test } from './support/test';
import {
  enterText,
  getVisibleText,
  pressButton,
  pressTab,
  selectOption,
  signUpWithCode,
} from './support/userActions';

async function bookExam(page) {
  await pressButton(page, 'Book exam');
  await selectOption(page, 'Exam', 'IT Service Essentials');
  const responsePromise = page.waitForResponse(response => response.status() === 201);
  await pressButton(page, 'Send for approval');
  return (await responsePromise).json();
}

function approveExam(exam) {
  execSync(`npm --prefix server run back-office -- approve-exam ${exam.id}`, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...serverEnvironment },
  });
}

async function inviteCandidate(page, email) {
  await pressButton(page, 'Invite candidates');
  await pressTab(page, 'One person');
  await enterText(page, 'Full name', 'Ana Ruiz');
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send invitation');
}

async function registerFromMail(browser, email) {
  const { text } = await waitForMail(email, /^Invitation/);
  const candidatePage = await browser.newPage();
  await candidatePage.goto(text.match(/http\S+\/register\/\S+/)[0]);
  await submitRegistrationForm(candidatePage);
  await waitForMail(email, /Registration confirmed/);
  await candidatePage.close();
}

function moveStartToPast(exam) {
  return runQuery(
    `update exams set start_at = now() - interval '1 hour',
       registration_deadline = now() - interval '2 hours' where id = $1`,
    [exam.id],
  );
}

async function closeOutExam(page) {
  await pressButton(page, 'Open exam');
  await pressButton(page, 'Closeout report');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Submit closeout');
}

test('a new user runs one exam from the first sign-in to the closeout', async ({
  page,
  browser,
}) => {
  const managerEmail = createUniqueEmail('nora');
  const candidateEmail = createUniqueEmail('ana');
  await page.goto('/');
  await signUpWithCode(page, managerEmail, 'Nora Haddad');
  await createFirstCenter(page);

  const exam = await bookExam(page);
  approveExam(exam);
  await waitForMail(managerEmail, /^Approved/);
  await inviteCandidate(page, candidateEmail);
  await registerFromMail(browser, candidateEmail);

  await moveStartToPast(exam);
  await page.reload();
  await openAttendance(page);
  await markCandidate(page, 'Ana Ruiz', 'Present');
  await pressButton(page, 'Done');
  await closeOutExam(page);

  await expect(getVisibleText(page, 'Closeout submitted')).toBeVisible();
  expect(
    await runQuery(
      'select status, registered, attendance from exams join candidates on exam_id = exams.id where exams.id = $1',
      [exam.id],
    ),
  ).toEqual([{ status: 'closed_out', registered: true, attendance: 'present' }]);
});
