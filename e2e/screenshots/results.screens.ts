import { captureScreen } from '../support/captureScreen';
import { insertRow, runQuery } from '../support/database';
import { createTestCandidate, createTestCenter, createTestExam } from '../support/factories';
import { test } from '../support/test';
import { getVisibleText, pressButton, pressTab, signIn } from '../support/userActions';

const SCALED_SCORES = {
  'María de los Ángeles Fernández-Villaverde Wolfeschlegelstein': 1000,
  'Ana Ruiz': 742,
  'Bo Li': 655,
  'Elif Kaya': 310,
  'Omar Haddad': 768,
};

async function openResults(page, email, examName, expectedText) {
  await signIn(page, email);
  await pressTab(page, 'Past');
  await pressButton(page, examName);
  await pressButton(page, 'Results');
  await getVisibleText(page, expectedText).waitFor();
}

test('official results', async ({ page }) => {
  await openResults(page, 'maria@northgate.example', /Business English.*Completed/, 'Pass rate');
  await captureScreen(page, 'results');
  await pressButton(page, 'Amara Okafor');
  await captureScreen(page, 'candidate-result');
});

test('preliminary results on a scale to 1,000', async ({ page }) => {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'closed_out' });
  for (const [name, score] of Object.entries(SCALED_SCORES)) {
    const candidate = await createTestCandidate(exam, name, { attendance: 'present' });
    await insertRow('results', {
      candidate_id: candidate.id,
      kind: 'preliminary',
      score,
      pass_mark: 700,
      passed: score >= 700,
    });
  }
  await openResults(page, fixture.manager.email, 'IT Service', 'Pass rate');
  await captureScreen(page, 'results-preliminary');
});

test('results not published', async ({ page }) => {
  const fixture = await createTestCenter();
  await createTestExam(fixture, { status: 'closed_out' });
  await openResults(page, fixture.manager.email, 'IT Service', 'Not published yet');
  await captureScreen(page, 'results-not-published');
});

test('results hidden by the center', async ({ page }) => {
  await openResults(
    page,
    'tom@northgate.example',
    /IT Service.*Closed out/,
    'Hidden by your center',
  );
  await captureScreen(page, 'results-hidden-by-center');
});

test('results hidden by the awarding body', async ({ page }) => {
  const fixture = await createTestCenter({ allow_preliminary_trainer: true });
  const [product] = await runQuery("select id from exam_products where code = 'DPP'");
  await createTestExam(fixture, { status: 'completed', product_id: product.id });
  await openResults(page, fixture.trainer.email, 'Data Protection', 'Hidden by the awarding body');
  await captureScreen(page, 'results-hidden-by-awarding-body');
});
