import { screen } from '@testing-library/react-native';
import { CENTER, createExam, getTimestampAfter, PRODUCTS } from '../../../dev/fakeApi/fixtures';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressControl, pressTab } from '../../../test/userActions';
import { MINUTE_MS } from '../../utils/time';

const FILTER_NAMES = /^(Upcoming|Pending approval|Approved|Started not closed|Past|Completed) \d$/;

it.each([
  ['manager', 6],
  ['proctor', 2],
  ['trainer', 2],
])('shows a %s %i filters with counts', async (role, expectedCount) => {
  await createTestApp(role).launch();

  expect(await screen.findAllByRole('tab', { name: FILTER_NAMES })).toHaveLength(expectedCount);
});

it.each([
  ['manager', 4],
  ['proctor', 2],
  ['trainer', 2],
])('shows a %s %i tabs', async (role, expectedCount) => {
  await createTestApp(role).launch();

  expect(
    await screen.findAllByRole('tab', { name: /^(Exams|Vouchers|Center|Settings)$/ }),
  ).toHaveLength(expectedCount);
});

it('shows the registration countdown of an upcoming exam', async () => {
  const app = createTestApp();
  app.api.data.exams = [
    createExam('manager', { registrationDeadline: getTimestampAfter(90 * MINUTE_MS) }),
  ];

  await app.launch();

  expect(await screen.findByText('Registration closes in 0 d 1 h 30 m')).toBeOnTheScreen();
});

it('pins a started exam above Upcoming', async () => {
  await createTestApp('proctor').launch();

  expect(await screen.findByText('49 min left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take attendance' })).toBeEnabled();
});

it('lists only the exams of the selected filter', async () => {
  await createTestApp().launch();

  await pressTab(/^Pending approval/);

  expect(await screen.findByText('Business English B2')).toBeOnTheScreen();
  expect(screen.queryByText('IT Service Essentials')).not.toBeOnTheScreen();
});

it('offers a manager the first booking', async () => {
  const app = createTestApp();
  app.api.data.exams = [];

  await app.launch();

  expect(await screen.findByText('No exams yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Book exam' })).toBeEnabled();
});

it('shows "No matches" for a search without results', async () => {
  await createTestApp().launch();

  await pressButton('Search');
  await enterText('Search exam, room or staff', 'chemistry');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('hides the filter counts during a search', async () => {
  await createTestApp().launch();
  await screen.findByRole('tab', { name: /^Upcoming \d/ });

  await pressButton('Search');
  await enterText('Search exam, room or staff', 'chemistry');

  await screen.findByText('No matches');
  expect(screen.queryByRole('tab', { name: /^Upcoming \d/ })).not.toBeOnTheScreen();
});

it('appends the next page', async () => {
  const app = createTestApp();
  app.api.handlers['GET /centers/{id}/exams'] = ({ query }) => ({
    items:
      query.filter === 'upcoming'
        ? [
            {
              ...createExam('manager'),
              roomName: 'Room 2',
              productTitle: query.cursor || 'First page',
            },
          ]
        : [],
    nextCursor: query.cursor ? null : 'Second page',
  });
  await app.launch();

  await pressButton('Show more');

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
  expect(screen.getByText('First page')).toBeOnTheScreen();
});

it("shows another center's exams after a switch", async () => {
  const app = createTestApp();
  const center = { ...CENTER, id: 'center-aegean', name: 'Aegean School' };
  app.api.data.currentUser.memberships.push({
    id: 'membership-2',
    centerId: center.id,
    role: 'proctor',
    center,
  });
  app.api.data.exams.push(
    createExam('proctor', {
      centerId: center.id,
      product: { ...PRODUCTS.english, title: 'Greek A2' },
    }),
  );
  await app.launch();

  await pressButton(/^Switch center/);
  await pressControl('radio', 'Aegean School');

  expect(await screen.findByText('Greek A2')).toBeOnTheScreen();
  expect(screen.queryByText('IT Service Essentials')).not.toBeOnTheScreen();
});

it('loads the list on "Try again" after an error', async () => {
  const app = createTestApp();
  app.api.setBehavior('GET /centers/{id}/exams', { failure: 'timeout' });
  await app.launch();
  await screen.findByText("Couldn't load this");
  app.api.setBehavior('GET /centers/{id}/exams', null);

  await pressButton('Try again');

  expect(await screen.findByText('IT Service Essentials')).toBeOnTheScreen();
});
