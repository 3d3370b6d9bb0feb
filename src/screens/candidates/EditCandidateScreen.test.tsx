import { screen } from '@testing-library/react-native';
import { createCandidateApp, NON_REGISTERED_SEAT } from '../../../test/candidateApp';
import { enterText, pressButton } from '../../../test/userActions';

it('corrects the name of a candidate without an ID document', async () => {
  await createCandidateApp({ seatNumber: NON_REGISTERED_SEAT }).openScreen();
  await pressButton('Correct details');

  await enterText('Full name', 'Jonas Webber');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Jonas Webber' })).toBeOnTheScreen();
});

it("corrects a registered candidate's ID data", async () => {
  await createCandidateApp().openScreen();
  await pressButton('Correct details');

  await enterText('Last 4 characters of its number', '4812');
  await pressButton('Save');

  expect(await screen.findByText('Passport ••4812')).toBeOnTheScreen();
});

it.each([
  ['an invitation', NON_REGISTERED_SEAT],
  ['their confirmation', 1],
])('says that a new address gets %s', async (expectedMail, seatNumber) => {
  await createCandidateApp({ seatNumber }).openScreen('EditCandidate');

  await enterText('Email', 'new@example.com');

  expect(
    screen.getByText(`The new address gets ${expectedMail}`, { exact: false }),
  ).toBeOnTheScreen();
});

it('warns that a new address gets no invitation after the deadline', async () => {
  const app = createCandidateApp({ seatNumber: NON_REGISTERED_SEAT });
  app.exam.actionWindows.invite = { disabledReason: 'registration_closed' };
  await app.openScreen('EditCandidate');

  await enterText('Email', 'new@example.com');

  expect(screen.getByText(/no invitation is sent/)).toBeOnTheScreen();
});

it('shows that an address belongs to another candidate', async () => {
  const app = createCandidateApp();
  const message = 'Daniel Kim is already on this exam with this address.';
  const details = { fieldErrors: { email: message } };
  app.api.setBehavior('PATCH /candidates/{id}', {
    errorResponse: { status: 409, code: 'duplicate_email', message, details },
  });
  await app.openScreen('EditCandidate');

  await enterText('Email', 'danielkim@example.com');
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
