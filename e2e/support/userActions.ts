import { expect } from '@playwright/test';
import { waitForMail } from './inbox';

export const TEST_PASSWORD = 'exam-day-2027';

/** Ignores the screens that stay mounted behind the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A string matches a part of the accessible name. The last match is the one in an open dialog. */
export function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function pressTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function enterText(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function selectOption(page, label, optionName) {
  await pressButton(page, `${label}: `);
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('radiogroup')).toBeHidden();
}

/** `value` is a wall-clock date (`YYYY-MM-DD`) or time (`HH:mm`). */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.locator('input[type=date], input[type=time]').fill(value);
  await pressButton(page, 'Done');
}

export async function signIn(page, email) {
  await page.goto('/');
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(getButton(page, 'Email me a code')).toBeHidden();
}

/** Starts on the sign-in screen, and creates the account for a new `email`. */
export async function signUpWithCode(page, email, displayName) {
  await enterText(page, 'Email', email);
  await pressButton(page, 'Email me a code');
  const { text } = await waitForMail(email, /sign-in code/);
  await enterText(page, 'Six-digit code', text.match(/\d{6}/)[0]);
  await enterText(page, 'Full name', displayName);
  await pressButton(page, 'Continue');
}
