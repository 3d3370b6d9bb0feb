import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

async function openCenterTab(app = createTestApp()) {
  await app.launch();
  await pressTab('Center');
  return app;
}

it("shows a room's seats and upcoming exams", async () => {
  await openCenterTab();

  expect(await screen.findByText('20 seats · 2 upcoming exams')).toBeOnTheScreen();
});

it('finds a room by name', async () => {
  await openCenterTab();

  await pressButton('Search');
  await enterText('Search venues, rooms and staff', 'lab');

  expect(await screen.findByText('Lab 1')).toBeOnTheScreen();
  expect(screen.queryByText('Hall A')).toBeNull();
});

it('shows the setup checklist while the center has no room', async () => {
  const app = createTestApp();
  app.api.data.venues = [{ ...app.api.data.venues[0], rooms: [] }];

  await openCenterTab(app);

  expect(await screen.findByText('Main campus has none yet')).toBeOnTheScreen();
});

it('leads from a new venue to its first room', async () => {
  await createTestApp().launch('VenueForm', {});

  await enterText('Venue name', 'Dockside');
  await enterText('Address', '1 Quay Street');
  await pressButton('Add venue');

  expect(await screen.findByLabelText('Room name')).toBeOnTheScreen();
});

it('shows a renamed venue', async () => {
  await openCenterTab();

  await pressButton('More actions for Main campus');
  await pressButton('Edit venue');
  await enterText('Venue name', 'North campus');
  await pressButton('Save');

  expect(await screen.findByText('North campus')).toBeOnTheScreen();
});

it.each(['', '0', '501', '2.5'])('rejects the capacity "%s"', async capacity => {
  await openCenterTab();
  await pressButton(/^Hall A/);

  await enterText('Capacity', capacity);
  await pressButton('Save');

  expect(await screen.findByText('Enter a whole number of seats from 1 to 500.')).toBeOnTheScreen();
});

it('deletes an edited room without asking about unsaved changes', async () => {
  await openCenterTab();
  await pressButton(/^Hall A/);
  await enterText('Capacity', '5');

  await pressButton('Delete room');
  await pressButton('Delete room');

  expect(await screen.findByText('Hall A deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('names the exam that prevents a deletion', async () => {
  const app = await openCenterTab();
  const message = 'IT Service Essentials needs this room.';
  app.api.setBehavior('DELETE /rooms/{id}', {
    errorResponse: {
      status: 409,
      code: 'room_in_use',
      message,
      details: { examId: EXAM_IDS.approved },
    },
  });
  await pressButton(/^Room 2/);

  await pressButton('Delete room');
  await pressButton('Delete room');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows Welcome after the last center is deleted', async () => {
  await openCenterTab();
  await pressButton(/London time/);

  await pressButton('Delete center');
  await pressButton('Delete center');

  expect(await screen.findByText('Welcome, Maria Lindqvist')).toBeOnTheScreen();
});
