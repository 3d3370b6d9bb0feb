import { screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/testApp';

it('gives the reason for a rejected order', async () => {
  await createTestApp().launch('VoucherOrders');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText(/This paper is being revised/)).toBeOnTheScreen();
});

it('says when there are no orders', async () => {
  const app = createTestApp();
  app.api.data.voucherOrders = [];

  await app.launch('VoucherOrders');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});
