import { captureScreen } from '../support/captureScreen';
import { runQuery } from '../support/database';
import { createTestCandidate } from '../support/factories';
import { createCandidateFixture } from '../support/registration';
import { test } from '../support/test';
import {
  enterText,
  getVisibleText,
  pressButton,
  pressTab,
  selectOption,
  signIn,
} from '../support/userActions';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde Wolfeschlegelstein';

async function openCandidate(page, email, name) {
  await signIn(page, email);
  await pressButton(page, /IT Service.*Approved/);
  await pressTab(page, 'Non-registered');
  await pressButton(page, name);
}

test('candidate detail and registration', async ({ page }) => {
  await openCandidate(page, 'maria@northgate.example', 'Daniel Kim');
  await captureScreen(page, 'candidate');
  await pressButton(page, 'Register candidate');
  await pressButton(page, /^Register$/);
  await captureScreen(page, 'candidate-register');
});

test('candidate correction', async ({ page }) => {
  await openCandidate(page, 'priya@northgate.example', 'Daniel Kim');
  await pressButton(page, 'Correct details');
  await enterText(page, 'Email', 'd.kim@example.com');
  await captureScreen(page, 'candidate-edit');
});

test('candidate seating', async ({ page }) => {
  await openCandidate(page, 'priya@northgate.example', 'Daniel Kim');
  await pressButton(page, 'Seat and extra time');
  await selectOption(page, 'Seat', 'Elif Kaya');
  await enterText(page, 'Extra time in minutes', '15');
  await captureScreen(page, 'candidate-seating');
  await pressButton(page, 'Seat: ');
  await captureScreen(page, 'candidate-seat-picker');
});

test('candidate detail for a trainer', async ({ page }) => {
  await openCandidate(page, 'tom@northgate.example', 'Daniel Kim');
  await captureScreen(page, 'candidate-trainer');
});

test('candidate with a long name, then removed', async ({ page }) => {
  const { manager, exam } = await createCandidateFixture();
  const candidate = await createTestCandidate(exam, LONG_NAME, {
    email: 'maria.fernandezvillaverde.wolfeschlegelstein@students.example.com',
  });
  await openCandidate(page, manager.email, LONG_NAME);
  await captureScreen(page, 'candidate-long-name');
  await pressButton(page, 'Remove candidate');
  await captureScreen(page, 'candidate-remove');
  await pressButton(page, 'Cancel');

  await runQuery('delete from candidates where id = $1', [candidate.id]);
  await getVisibleText(page, 'No longer on this exam').waitFor();
  await captureScreen(page, 'candidate-removed');
});
