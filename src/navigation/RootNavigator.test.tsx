import { act, screen } from '@testing-library/react-native';
import { CENTER } from '../../dev/fakeApi/fixtures';
import { createTestApp } from '../../test/testApp';
import { pressButton } from '../../test/userActions';
import { refetchMemberships } from '../hooks/queries/useCenters';

function createAppWithTwoCenters() {
  const app = createTestApp();
  const center = { ...CENTER, id: 'center-york', name: 'York Institute' };
  app.api.data.currentUser.memberships.push({
    id: 'membership-york',
    centerId: center.id,
    role: 'manager',
    center,
  });
  return app;
}

function findExamsHeading() {
  return screen.findByRole('heading', { name: 'Exams' });
}

it.each([
  ['BookExam', 'Duration'],
  ['EditCenter', 'Center name'],
  ['OrderVouchers', 'Quantity'],
  ['VenueForm', 'Venue name'],
])('closes %s when a revocation selects another center', async (routeName, fieldLabel) => {
  const app = createAppWithTwoCenters();
  await app.launch(routeName, {});
  await screen.findByLabelText(fieldLabel);

  app.api.data.currentUser.memberships.shift();
  await act(refetchMemberships);

  expect(await findExamsHeading()).toBeOnTheScreen();
  expect(screen.queryByLabelText(fieldLabel)).not.toBeOnTheScreen();
});

it("closes a manager's form when the user becomes a proctor", async () => {
  const app = createTestApp();
  await app.launch('EditCenter');
  await screen.findByLabelText('Center name');

  app.api.data.currentUser.memberships[0].role = 'proctor';
  await act(refetchMemberships);

  expect(await findExamsHeading()).toBeOnTheScreen();
  expect(screen.queryByLabelText('Center name')).not.toBeOnTheScreen();
});

it('shows the remaining center after the selected one is deleted', async () => {
  await createAppWithTwoCenters().launch('EditCenter');

  await pressButton('Delete center');
  await pressButton('Delete center');

  expect(
    await screen.findByRole('button', { name: /Current center: York Institute/ }),
  ).toBeOnTheScreen();
});

async function revokeLastMembership() {
  const app = createTestApp();
  await app.launch('EditCenter');
  await screen.findByLabelText('Center name');
  app.api.data.currentUser.memberships = [];
  await act(refetchMemberships);
  await screen.findByRole('heading', { name: /^Welcome/ });
}

it('names the lost center on Welcome', async () => {
  await revokeLastMembership();

  expect(screen.getByText(`${CENTER.name} is no longer one of your centers.`)).toBeOnTheScreen();
});

it('shows no Back button after the last membership has ended', async () => {
  await revokeLastMembership();

  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});
