import { API_URL } from './support/environment';
import { createUniqueEmail } from './support/factories';
import { waitForMail } from './support/inbox';
import { createCandidateFixture, submitRegistrationForm } from './support/registration';
import { expect, test } from './support/test';
import {
  enterText,
  getVisibleText,
  pressButton,
  selectOption,
  signIn,
} from './support/userActions';

async function openCandidate(page) {
  const { proctor } = await createCandidateFixture();
  await signIn(page, proctor.email);
  await pressButton(page, 'IT Service Essentials');
  await pressButton(page, 'Ana Ruiz');
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a candidate registers with a typed code and gets a calendar entry', async ({ page }) => {
    const { candidate } = await createCandidateFixture();
    await page.goto(`${API_URL}/register`);

    await enterText(page, 'Registration code', candidate.registration_code.toLowerCase());
    await pressButton(page, 'Continue');
    await submitRegistrationForm(page);

    const { attachments } = await waitForMail(candidate.email, /Registration confirmed/);
    expect(attachments).toMatchObject([{ contentType: 'text/calendar' }]);
  });
});

test('a candidate registers from the mail to their corrected address', async ({ page }) => {
  const email = createUniqueEmail('ana');
  await openCandidate(page);
  await pressButton(page, 'Correct details');
  await enterText(page, 'Email', email);
  await pressButton(page, 'Save');
  const { text } = await waitForMail(email, /IT Service Essentials/);

  await page.goto(text.match(/http\S+\/register\/\S+/)[0]);
  await submitRegistrationForm(page);

  await expect(page.getByRole('heading')).toHaveText("You're registered");
});

test('a proctor registers a candidate', async ({ page }) => {
  await openCandidate(page);

  await pressButton(page, 'Register candidate');
  await selectOption(page, 'ID document', 'ID card');
  await enterText(page, 'Last 4 characters of its number', '77b1');
  await pressButton(page, /^Register$/);

  await expect(getVisibleText(page, 'ID card ••77B1')).toBeVisible();
});

test("a removed candidate's seat becomes free", async ({ page }) => {
  await openCandidate(page);

  await pressButton(page, 'Remove candidate');
  await pressButton(page, /^Remove$/);

  await expect(page.getByRole('button', { name: '20 seats free' })).toBeVisible();
});
