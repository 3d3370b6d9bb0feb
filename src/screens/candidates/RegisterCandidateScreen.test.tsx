import { screen } from '@testing-library/react-native';
import { createCandidateApp, NON_REGISTERED_SEAT } from '../../../test/candidateApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';

async function fillForm(idDocLast4) {
  const app = createCandidateApp({ seatNumber: NON_REGISTERED_SEAT });
  await app.openScreen();
  await pressButton('Register candidate');
  await selectOption('ID document', 'ID card');
  await enterText('Last 4 characters of its number', idDocLast4);
  return app;
}

it('shows the registration on the detail screen', async () => {
  await fillForm('77B1');

  await pressButton('Register');

  expect(await screen.findByText('ID card ••77B1')).toBeOnTheScreen();
  expect(screen.getByText('Registered')).toBeOnTheScreen();
});

it('never sends a whole ID number', async () => {
  const app = await fillForm('X98764821');

  await pressButton('Register');

  expect(await screen.findByText('Enter only the last 4 letters or digits.')).toBeOnTheScreen();
  expect(app.api.getRequests('POST /candidates/{id}/registration')).toEqual([]);
});

it('keeps the input when the phone is offline', async () => {
  const app = await fillForm('77B1');
  await app.setConnected(false);

  await pressButton('Register');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('77B1')).toBeOnTheScreen();
});
