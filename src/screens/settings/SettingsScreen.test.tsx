import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressControl, pressTab } from '../../../test/userActions';

const SWITCH_NAME = /Trainers see results/;

async function openSettings(role = 'manager') {
  const app = createTestApp(role);
  await app.launch();
  await pressTab('Settings');
  return app;
}

it('moves a visibility switch before the server answers', async () => {
  const app = await openSettings();
  app.api.handlers['PATCH /centers/{id}'] = () => new Promise(() => undefined);

  await pressControl('switch', SWITCH_NAME);

  expect(await screen.findByRole('switch', { name: SWITCH_NAME, checked: true })).toBeOnTheScreen();
});

it('reverts a visibility switch with an error when saving fails', async () => {
  const app = await openSettings();
  await app.setConnected(false);

  await pressControl('switch', SWITCH_NAME);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

it.each(['proctor', 'trainer'])('hides the visibility switches from a %s', async role => {
  await openSettings(role);

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

it('shows a changed name', async () => {
  await openSettings();
  await pressButton(/Maria Lindqvist/);
  await enterText('Full name', 'Maria Berg');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Maria Berg/ })).toBeOnTheScreen();
});

it('shows the chosen appearance', async () => {
  await openSettings();
  await pressButton(/Appearance/);

  await pressControl('radio', 'Dark');

  expect(await screen.findByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
});

it("shows the app's version", async () => {
  await openSettings();

  expect(screen.getByText(`Invigil ${version}`)).toBeOnTheScreen();
});

it('signs out', async () => {
  await openSettings();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
