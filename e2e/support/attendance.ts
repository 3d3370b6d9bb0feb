import { expect } from '@playwright/test';
import { createTestCandidate, createTestCenter, createTestExam } from './factories';
import { pressButton, signIn } from './userActions';

export const API_URL_PATTERN = /^https?:\/\/[^/]+\/api\//;

/** Creates a center with a started exam and a candidate for each of `candidateNames`. */
export async function createStartedExam(candidateNames) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'started' });
  for (const name of candidateNames) {
    await createTestCandidate(exam, name);
  }
  return { ...fixture, exam };
}

/** Starts on the Exams tab, where the started exam is pinned. */
export async function openAttendance(page) {
  await pressButton(page, /^\w+ attendance$/);
  await page.getByRole('tab', { name: /^Not marked/ }).waitFor();
}

export async function signInToAttendance(page, user) {
  await signIn(page, user.email);
  await openAttendance(page);
}

/** `attendanceLabel` is "Present" or "Absent". */
export function getToggle(page, name, attendanceLabel) {
  return page.getByRole('radio', { name: `${attendanceLabel}: ${name}`, exact: true });
}

export async function markCandidate(page, name, attendanceLabel) {
  await getToggle(page, name, attendanceLabel).click();
  await expect(getToggle(page, name, attendanceLabel)).toBeChecked();
}
