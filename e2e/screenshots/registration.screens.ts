import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { getTimeAfter, MINUTE_MS } from '../support/factories';
import { waitForMail } from '../support/inbox';
import { createCandidateFixture, submitRegistrationForm } from '../support/registration';
import { test } from '../support/test';

const CLOSED_EXAMS = {
  closed: { registration_deadline: getTimeAfter(-MINUTE_MS) },
  cancelled: { status: 'cancelled' },
  rejected: { status: 'rejected' },
};

test('registration code', async ({ page }) => {
  await page.goto(`${API_URL}/register`);
  await captureScreen(page, 'registration-code');
  await page.goto(`${API_URL}/register/7K2M-9QXD-4HNP`);
  await captureScreen(page, 'registration-code-unknown');
});

test('registration form and confirmation', async ({ page }) => {
  const { candidate, registrationUrl } = await createCandidateFixture();
  await page.goto(registrationUrl);
  await captureScreen(page, 'registration-form');
  await submitRegistrationForm(page, 'X98764821');
  await captureScreen(page, 'registration-form-error');
  await submitRegistrationForm(page);
  await captureScreen(page, 'registration-done');

  const { html } = await waitForMail(candidate.email, /Registration confirmed/);
  await page.setContent(html);
  await captureScreen(page, 'mail-confirmation');
});

for (const [name, examOverrides] of Object.entries(CLOSED_EXAMS)) {
  test(`registration: ${name}`, async ({ page }) => {
    const { registrationUrl } = await createCandidateFixture(examOverrides);
    await page.goto(registrationUrl);
    await captureScreen(page, `registration-${name}`);
  });
}
