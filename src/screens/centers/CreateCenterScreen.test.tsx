import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressControl } from '../../../test/userActions';

it("creates a first center with the phone's country and time zone", async () => {
  const app = createTestApp();
  app.api.data.currentUser.memberships = [];
  await app.launch();

  await pressButton('Create a center');
  await enterText('Center name', 'Harbour Skills Academy');
  await pressButton('Create center');

  expect(await screen.findByText('No exams yet')).toBeOnTheScreen();
  expect(app.api.getRequests('POST /centers')).toMatchObject([
    { body: { name: 'Harbour Skills Academy', country: 'GB', timezone: 'Europe/London' } },
  ]);
});

it('selects a further center once it is created', async () => {
  await createTestApp().launch('CreateCenter');

  await enterText('Center name', 'York Institute');
  await pressButton('Create center');

  expect(
    await screen.findByRole('button', { name: /Current center: York Institute/ }),
  ).toBeOnTheScreen();
});

it('selects the time zone of a country that has only one', async () => {
  await createTestApp().launch('CreateCenter');

  await pressButton(/^Country: /);
  await enterText('Search', 'gree');
  await pressControl('radio', 'Greece');

  expect(await screen.findByRole('button', { name: 'Time zone: Athens' })).toBeOnTheScreen();
});

it('keeps the input when the phone is offline', async () => {
  const app = createTestApp();
  await app.launch('CreateCenter');
  await enterText('Center name', 'York Institute');
  await app.setConnected(false);

  await pressButton('Create center');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Center name')).toHaveDisplayValue('York Institute');
});
