import { screen } from '@testing-library/react-native';
import { createVoucher, getDateAfter } from '../../../dev/fakeApi/voucherFixtures';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressTab } from '../../../test/userActions';

async function openVouchers(app = createTestApp()) {
  await app.launch();
  await pressTab('Vouchers');
  await screen.findByText('1 waiting for the awarding body');
  return app;
}

async function searchVouchers(text) {
  await pressButton('Search');
  await enterText('Code, exam or candidate', text);
}

async function unassignVoucher() {
  await pressTab('Scheduled 1');
  await pressButton('Unassign ITSE-3TGE-6YKM');
  await pressButton('Unassign');
}

it('groups vouchers under their product with its count', async () => {
  await openVouchers();

  expect(screen.getByRole('heading', { name: 'IT Service Essentials · 2' })).toBeOnTheScreen();
});

it.each([
  [22, 'Expires in 22 days'],
  [1, 'Expires tomorrow'],
  [0, 'Expires today'],
])('describes an expiry in %i days as "%s"', async (dayCount, expectedText) => {
  const app = createTestApp();
  app.api.data.vouchers = [
    createVoucher('ITSE-1', { expiresAt: getDateAfter(dayCount), isExpiringSoon: true }),
  ];

  await openVouchers(app);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('marks an expired voucher instead of offering to assign it', async () => {
  const app = createTestApp();
  app.api.data.vouchers = [createVoucher('ITSE-1', { expiresAt: getDateAfter(-1) })];

  await openVouchers(app);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assign ITSE-1' })).not.toBeOnTheScreen();
});

it('opens the expiring vouchers from the notice', async () => {
  await openVouchers();

  await pressButton('1 voucher expires within 30 days');

  expect(await screen.findByText('IT Service Essentials · 1')).toBeOnTheScreen();
  expect(screen.queryByText('ITSE-8CVB-5JNA')).not.toBeOnTheScreen();
});

it('leads to the matches of a search in another state', async () => {
  await openVouchers();
  await searchVouchers('jonas');

  await pressButton('Show 1 in Scheduled');

  expect(await screen.findByText('ITSE-3TGE-6YKM')).toBeOnTheScreen();
});

it('says when a search has no matches', async () => {
  await openVouchers();

  await searchVouchers('chemistry');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('unassigns a voucher after confirmation', async () => {
  await openVouchers();

  await unassignVoucher();

  expect(await screen.findByRole('tab', { name: 'Not yet scheduled 3' })).toBeOnTheScreen();
});

it('shows why the server refused to unassign', async () => {
  const app = await openVouchers();
  const message = 'This exam has already started.';
  app.api.setBehavior('DELETE /vouchers/{id}/assignment', {
    errorResponse: { status: 409, code: 'exam_started', message },
  });

  await unassignVoucher();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('does not offer to unassign the voucher of a past exam', async () => {
  await openVouchers();

  await pressTab('Redeemed 1');

  expect(await screen.findByText('Amara Okafor')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Unassign/ })).not.toBeOnTheScreen();
});

it('keeps the list without a connection', async () => {
  const app = await openVouchers();

  await app.setConnected(false);

  expect(await screen.findByText(/Offline – last updated/)).toBeOnTheScreen();
  expect(screen.getByText('ITSE-7K2M-9QXD')).toBeOnTheScreen();
});
