import { screen } from '@testing-library/react-native';
import { createCandidateApp } from '../../../test/candidateApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';

async function openForm(app = createCandidateApp()) {
  await app.openScreen();
  await pressButton(/Seat and extra time/);
}

it('names the candidate who is moved by a swap', async () => {
  await openForm();

  await selectOption('Seat', /Daniel Kim/);

  expect(screen.getByText('Daniel Kim has this seat and moves to seat 1.')).toBeOnTheScreen();
});

it('shows the saved seat and extra time on the detail screen', async () => {
  await openForm();

  await selectOption('Seat', /Seat 5/);
  await enterText('Extra time in minutes', '15');
  await pressButton('Save');

  expect(await screen.findByText('Seat 5 · 15 min extra')).toBeOnTheScreen();
});

it('removes the extra time when the field is emptied', async () => {
  const app = createCandidateApp();
  app.candidate.extraTimeMin = 20;
  await openForm(app);

  await enterText('Extra time in minutes', '');
  await pressButton('Save');

  expect(await screen.findByText('Seat 1 · No extra time')).toBeOnTheScreen();
});

it("shows when the extra time ends in the center's zone", async () => {
  const app = createCandidateApp();
  Object.assign(app.exam, { endAt: '2027-06-15T07:00:00Z', timezone: 'Europe/Athens' });
  await openForm(app);

  await enterText('Extra time in minutes', '15');

  expect(screen.getByText('Their exam ends at 10:15 · Athens time')).toBeOnTheScreen();
});

it.each(['1.5', '-5', '481', 'ten'])('refuses %s extra minutes', async text => {
  await openForm();

  await enterText('Extra time in minutes', text);
  await pressButton('Save');

  expect(await screen.findByText('Enter whole minutes from 0 to 480.')).toBeOnTheScreen();
});
