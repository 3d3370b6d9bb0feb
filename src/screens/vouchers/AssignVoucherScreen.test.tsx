import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, pressControl, pressTab } from '../../../test/userActions';

const VOUCHER_ID = 'ITSE-7K2M-9QXD';

function openPicker(app = createTestApp()) {
  return app.launch('AssignVoucher', { voucherId: VOUCHER_ID });
}

async function assignVoucher(candidateName) {
  await pressControl('radio', candidateName);
  await pressButton(`Assign to ${candidateName}`);
}

it('moves the voucher to Scheduled', async () => {
  await openPicker();

  await assignVoucher('Daniel Kim');

  await pressTab('Vouchers');
  await pressTab('Scheduled 2');
  expect(await screen.findByText('Daniel Kim')).toBeOnTheScreen();
});

it('searches the candidates', async () => {
  await openPicker();

  await enterText('Search by name or email', 'diaz');

  await waitFor(() => expect(screen.getByRole('radio')).toHaveTextContent(/Inés Díaz/));
});

it('stays open and shows why the server refused', async () => {
  const app = createTestApp();
  const message = 'Daniel Kim already has a voucher.';
  app.api.setBehavior('PUT /vouchers/{id}/assignment', {
    errorResponse: { status: 409, code: 'candidate_has_voucher', message },
  });
  await openPicker(app);

  await assignVoucher('Daniel Kim');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Assign voucher' })).toBeOnTheScreen();
});

it('leads to the exams when nobody is eligible', async () => {
  const app = createTestApp();
  app.api.data.candidates = [];
  await openPicker(app);

  await pressButton('Go to Exams');

  expect(await screen.findByRole('heading', { name: 'Exams' })).toBeOnTheScreen();
});
