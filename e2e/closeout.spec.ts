import { runQuery } from './support/database';
import { createTestCandidate, createTestCenter, createTestExam } from './support/factories';
import { expect, test } from './support/test';
import { enterText, getVisibleText, pressButton, signIn } from './support/userActions';

async function openStartedExam(page, attendance) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'started' });
  await createTestCandidate(exam, 'Jonas Weber', { attendance });
  await signIn(page, fixture.proctor.email);
  await pressButton(page, /In progress/);
  return exam;
}

async function signCloseout(page) {
  await pressButton(page, 'Closeout report');
  await page.getByRole('checkbox', { name: /I, Priya Nair, confirm/ }).click();
}

async function getExamStatus(exam) {
  const [{ status }] = await runQuery('select status from exams where id = $1', [exam.id]);
  return status;
}

test('closes out an exam only after its last candidate is marked', async ({ page }) => {
  const exam = await openStartedExam(page, 'unknown');
  await signCloseout(page);

  await pressButton(page, 'Submit closeout');
  await expect(page.getByRole('alert')).toHaveText(
    'Mark Jonas Weber present or absent before you submit.',
  );
  expect(await getExamStatus(exam)).toBe('started');

  await pressButton(page, /^Mark$/);
  await page.getByRole('radio', { name: /Present/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Submit closeout');
  await expect(getVisibleText(page, 'Closeout submitted')).toBeVisible();
  expect(await getExamStatus(exam)).toBe('closed_out');
});

test('sends a closeout that was submitted offline when the connection returns', async ({
  page,
  context,
}) => {
  const exam = await openStartedExam(page, 'present');
  await signCloseout(page);
  await context.setOffline(true);
  await pressButton(page, 'Submit closeout');
  await getVisibleText(page, 'Report saved on this phone').waitFor();

  await context.setOffline(false);

  await expect.poll(() => getExamStatus(exam)).toBe('closed_out');
});

test('shows an incident note in the submitted report', async ({ page }) => {
  await openStartedExam(page, 'present');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Incident notes');
  await enterText(page, 'New note', 'The fire alarm rang.');
  await pressButton(page, 'Add note');
  await getVisibleText(page, '1 note').waitFor();
  await pressButton(page, 'Back');

  await signCloseout(page);
  await pressButton(page, 'Submit closeout');

  await expect(getVisibleText(page, 'See the incident notes.')).toBeVisible();
  await expect(getVisibleText(page, 'The fire alarm rang.')).toBeVisible();
});
