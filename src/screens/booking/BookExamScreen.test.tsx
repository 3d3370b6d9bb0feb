import { screen } from '@testing-library/react-native';
import { EXAM_IDS } from '../../../dev/fakeApi/coreData';
import { createExam, PRODUCTS, ROOM, USERS } from '../../../dev/fakeApi/fixtures';
import { createTestApp } from '../../../test/testApp';
import { pickDateTime, pressButton, selectOption } from '../../../test/userActions';

const BOOKING_ENDPOINT = 'POST /centers/{id}/exams';

function createAppAt(timestamp = '2027-01-10T10:00:00Z') {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));
  const app = createTestApp();
  app.api.data.exams = [
    createExam('manager', { id: EXAM_IDS.approved, startAt: '2027-01-21T10:00:00.000Z' }),
  ];
  return app;
}

/** Opens the form with every field filled: Room 2 and Priya Nair at 10:00. */
function openFilledForm(app) {
  return app.launch('BookExam', { templateExamId: EXAM_IDS.approved });
}

async function submitBooking(app) {
  await pressButton('Send for approval');
  await screen.findByText('Sent to the awarding body for approval');
  return app.api.getRequests(BOOKING_ENDPOINT).at(-1).body;
}

function findField(name) {
  return screen.findByRole('button', { name });
}

it("books the first bookable morning with the product's duration", async () => {
  const app = createAppAt();
  await app.launch('BookExam', {});
  await selectOption('Exam', /Business English B2/);
  await selectOption('Venue', /Main campus/);
  await selectOption('Room', /Room 2/);
  await selectOption('Proctor', /Priya Nair/);

  expect(await submitBooking(app)).toMatchObject({
    startAt: '2027-01-13T09:00:00.000Z',
    durationMin: 120,
    roomId: ROOM.id,
  });
});

it('opens the exam after booking it', async () => {
  const app = createAppAt();
  await openFilledForm(app);

  await submitBooking(app);

  expect(await screen.findByRole('heading', { name: 'IT Service Essentials' })).toBeOnTheScreen();
});

it('copies the product, room and staff of a template exam', async () => {
  const app = createAppAt();
  await openFilledForm(app);

  expect(await submitBooking(app)).toMatchObject({
    productId: PRODUCTS.itService.id,
    roomId: ROOM.id,
    proctorId: USERS.proctor.id,
    trainerId: USERS.trainer.id,
  });
});

it('preselects the only room and shows its capacity', async () => {
  const app = createAppAt();
  app.api.data.venues.shift();

  await app.launch('BookExam', {});

  expect(await findField('Room: Lab 1')).toHaveTextContent(/16 seats/);
});

it('preselects the only active proctor', async () => {
  const app = createAppAt();
  app.api.data.staffMembers.find(({ userId }) => userId === USERS.proctor.id).status = 'revoked';

  await app.launch('BookExam', {});

  expect(await findField('Proctor: Samuel Boateng')).toBeOnTheScreen();
});

it('asks for a missing choice', async () => {
  await createAppAt().launch('BookExam', {});

  await pressButton('Send for approval');

  expect(await screen.findByText('Choose an exam.')).toBeOnTheScreen();
});

describe('time', () => {
  it("sends the center's local time from a phone in another zone", async () => {
    const app = createAppAt('2027-11-01T10:00:00Z');
    app.api.data.exams[0].timezone = 'America/New_York';
    app.device.services.locale.getTimeZone = () => 'Europe/Berlin';
    await openFilledForm(app);

    await pickDateTime('Date', '2027-11-08');
    await pickDateTime('Start', '09:00');

    expect((await submitBooking(app)).startAt).toBe('2027-11-08T14:00:00.000Z');
  });

  it('refuses a local time that a clock change skips', async () => {
    await openFilledForm(createAppAt());
    await pickDateTime('Date', '2027-03-28');
    await pickDateTime('Start', '01:30');

    await pressButton('Send for approval');

    expect(await screen.findByText(/The clocks go forward that day/)).toBeOnTheScreen();
  });

  it('moves the default deadline with the start', async () => {
    await openFilledForm(createAppAt());

    await pickDateTime('Date', '2027-02-05');

    expect(await findField('Registration deadline: Thu 4 Feb')).toBeOnTheScreen();
  });

  it('keeps a chosen deadline when the start moves', async () => {
    await openFilledForm(createAppAt());
    await pickDateTime('Registration deadline', '2027-01-11');

    await pickDateTime('Date', '2027-02-05');

    expect(await findField('Registration deadline: Mon 11 Jan')).toBeOnTheScreen();
  });
});

describe('availability', () => {
  it('shows a room clash before the form is sent', async () => {
    await openFilledForm(createAppAt());

    await pickDateTime('Date', '2027-01-21');

    expect(await screen.findByText('Room already booked at this time')).toBeOnTheScreen();
  });

  it('moves the start to a tapped free time', async () => {
    await openFilledForm(createAppAt());
    await pickDateTime('Date', '2027-01-21');

    await pressButton('Start at 11:00');

    expect(await screen.findByText('Free 11:00–12:00')).toBeOnTheScreen();
  });

  it("names the proctor's other exam", async () => {
    await openFilledForm(createAppAt());

    await pickDateTime('Date', '2027-01-21');

    expect(
      await screen.findByText(/also proctor of IT Service Essentials in Room 2/),
    ).toBeOnTheScreen();
  });

  it('warns when the proctor is booked at another center', async () => {
    const app = createAppAt();
    app.api.handlers['GET /centers/{id}/proctor-availability'] = () => ({
      overlappingExams: [],
      isBookedAtOtherCenter: true,
    });

    await openFilledForm(app);

    expect(await screen.findByText(/Priya Nair has an exam at another center/)).toBeOnTheScreen();
  });

  it('says when the room could not be checked', async () => {
    const app = createAppAt();
    app.api.setBehavior('GET /centers/{id}/room-availability', { failure: 'timeout' });

    await openFilledForm(app);

    expect(await screen.findByText(/Couldn't check whether the room is free/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it("shows the server's error for the start", async () => {
    const app = createAppAt();
    const fieldErrors = { startAt: 'Choose a start at least 48 hours from now.' };
    app.api.setBehavior(BOOKING_ENDPOINT, {
      errorResponse: { status: 422, code: 'start_too_soon', message: '', details: { fieldErrors } },
    });
    await openFilledForm(app);

    await pressButton('Send for approval');

    expect(await screen.findByText(fieldErrors.startAt)).toBeOnTheScreen();
  });

  it('keeps the input when the phone is offline', async () => {
    const app = createAppAt();
    await openFilledForm(app);
    await pickDateTime('Start', '15:00');
    await app.setConnected(false);

    await pressButton('Send for approval');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await findField('Start: 15:00')).toBeOnTheScreen();
  });

  it('sends the same id again after a failure', async () => {
    const app = createAppAt();
    app.api.setBehavior(BOOKING_ENDPOINT, {
      errorResponse: { status: 503, code: 'database_unavailable', message: 'Try again later.' },
    });
    await openFilledForm(app);
    await pressButton('Send for approval');
    await screen.findByText('Try again later.');
    app.api.setBehavior(BOOKING_ENDPOINT, null);

    const { id } = await submitBooking(app);

    expect(app.api.getRequests(BOOKING_ENDPOINT).map(({ body }) => body.id)).toEqual([id, id]);
  });
});

it.each([
  ['Add a venue first', data => (data.venues = [])],
  ['Add a room first', data => data.venues.forEach(venue => (venue.rooms = []))],
  ['No exams on offer yet', data => (data.products = [])],
])('shows the next step "%s" instead of the form', async (title, removeData) => {
  const app = createAppAt();
  removeData(app.api.data);

  await app.launch('BookExam', {});

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it.each([
  ['keeps a date that is still bookable', '2027-01-21T10:00:00.000Z', '2027-01-21T10:00:00.000Z'],
  ['replaces a date that is too soon', '2027-01-11T10:00:00.000Z', '2027-01-13T10:00:00.000Z'],
])('%s when a cancelled exam is rebooked', async (_, startAt, expectedStartAt) => {
  const app = createAppAt();
  Object.assign(app.api.data.exams[0], { status: 'cancelled', startAt });
  await openFilledForm(app);

  const booking = await submitBooking(app);

  expect(booking.startAt).toBe(expectedStartAt);
});

it("says that the template's candidates are not copied", async () => {
  await openFilledForm(createAppAt());

  expect(await screen.findByText(/Candidates aren't carried over/)).toBeOnTheScreen();
});
