import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/testApp';
import { enterText, pressButton, selectOption } from '../../../test/userActions';

const ENDPOINT = 'POST /centers/{id}/voucher-orders';

async function openForm() {
  const app = createTestApp();
  await app.launch('VoucherOrders');
  await pressButton('Order vouchers');
  return app;
}

async function submitOrder(quantity) {
  await selectOption('Exam', 'Business English B2');
  await enterText('Quantity', quantity);
  await pressButton('Send order');
}

it('adds the order to the list', async () => {
  await openForm();

  await submitOrder('200');

  expect(await screen.findByText('200 vouchers')).toBeOnTheScreen();
});

it('requires an exam', async () => {
  await openForm();

  await pressButton('Send order');

  expect(await screen.findByText('Choose an exam.')).toBeOnTheScreen();
});

it.each(['', '0', '201', '1.5'])('refuses the quantity "%s"', async quantity => {
  const app = await openForm();

  await submitOrder(quantity);

  expect(await screen.findByText('Enter a quantity from 1 to 200.')).toBeOnTheScreen();
  expect(app.api.getRequests(ENDPOINT)).toEqual([]);
});

it('creates one order when a lost response is retried', async () => {
  const app = await openForm();
  app.api.setBehavior(ENDPOINT, { failure: 'lostResponse' });
  await submitOrder('12');
  await screen.findByRole('alert');
  app.api.setBehavior(ENDPOINT, null);

  await pressButton(/Send order|Try again/);

  await screen.findByText('Order for 12 vouchers sent');
  expect(app.api.data.voucherOrders.filter(order => order.quantity === 12)).toHaveLength(1);
});

it('explains that the awarding body has no products', async () => {
  const app = createTestApp();
  app.api.data.products = [];

  await app.launch('OrderVouchers', {});

  expect(await screen.findByText(/hasn't published any exams/)).toBeOnTheScreen();
});
