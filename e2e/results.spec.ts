import { readFile } from 'node:fs/promises';
import { insertRow } from './support/database';
import { createTestCandidate, createTestCenter, createTestExam } from './support/factories';
import { expect, test } from './support/test';
import { getButton, getVisibleText, pressButton, pressTab, signIn } from './support/userActions';

async function openPreliminaryResults(page, role, centerOverrides = {}) {
  const fixture = await createTestCenter(centerOverrides);
  const exam = await createTestExam(fixture, { status: 'closed_out' });
  const candidate = await createTestCandidate(exam, 'Inés Díaz', { attendance: 'present' });
  await insertRow('results', {
    candidate_id: candidate.id,
    kind: 'preliminary',
    score: 742,
    pass_mark: 700,
    passed: true,
  });
  await signIn(page, fixture[role].email);
  await pressTab(page, 'Past');
  await pressButton(page, 'IT Service Essentials');
  await pressButton(page, 'Results');
}

test('a trainer sees no preliminary scores where the center hides them', async ({ page }) => {
  await openPreliminaryResults(page, 'trainer', { allow_preliminary_trainer: false });

  await expect(page.getByRole('heading', { name: 'Hidden by your center' })).toBeVisible();
  await expect(getVisibleText(page, '742')).toHaveCount(0);
});

test('a trainer sees preliminary scores where the center allows them', async ({ page }) => {
  await openPreliminaryResults(page, 'trainer', { allow_preliminary_trainer: true });

  await expect(getButton(page, 'Inés Díaz')).toContainText('742');
});

test('a manager shares the results as a UTF-8 CSV file', async ({ page }) => {
  await openPreliminaryResults(page, 'manager');
  const downloadEvent = page.waitForEvent('download');

  await pressButton(page, 'Share results');

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFSeat,.*\n1,Inés Díaz,.*,742,700,Pass/,
  );
});
