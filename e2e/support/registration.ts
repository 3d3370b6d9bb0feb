import { API_URL } from './environment';
import { createTestCandidate, createTestCenter, createTestExam } from './factories';
import { enterText, pressButton } from './userActions';

/** Creates a center with one exam, to which Ana Ruiz has been invited. */
export async function createCandidateFixture(examOverrides = {}) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, examOverrides);
  const candidate = await createTestCandidate(exam, 'Ana Ruiz');
  const registrationUrl = `${API_URL}/register/${candidate.registration_code}`;
  return { ...fixture, exam, candidate, registrationUrl };
}

export async function submitRegistrationForm(page, idDocLast4 = '4821') {
  await page.getByLabel('ID document').selectOption('Passport');
  await enterText(page, 'Last 4 characters of its number', idDocLast4);
  await pressButton(page, 'Register');
}
