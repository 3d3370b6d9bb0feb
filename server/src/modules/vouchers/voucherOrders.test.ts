import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestCenter, updateRow } from '../../../test/factories.js';
import { clock } from '../../../test/testServer.js';
import { voucherOrders } from '../../db/schema/index.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { MINUTE_MS } from '../../utils/time.js';

function createOrder({ manager, center, product }, overrides = {}) {
  const body = { productId: product.id, quantity: 10, ...overrides };
  return manager.post(`/centers/${center.id}/voucher-orders`, body);
}

async function listOrders({ manager, center }, query = {}) {
  return (await manager.get(`/centers/${center.id}/voucher-orders`).query(query)).body;
}

it.each([1, 200])('submits an order of %i', async quantity => {
  const response = await createOrder(await createTestCenter(), { quantity });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    quantity,
    status: 'submitted',
    createdByName: 'Maria Lindqvist',
  });
});

it.each([0, 201, 1.5, '10', null])('refuses the quantity %j', async quantity => {
  const response = await createOrder(await createTestCenter(), { quantity });

  expect(response.status).toBe(422);
  expect(response.body.details.fieldErrors).toEqual({
    quantity: 'Enter a quantity from 1 to 200.',
  });
});

it('refuses an unknown product', async () => {
  const response = await createOrder(await createTestCenter(), { productId: randomUUID() });

  expect(response.body.code).toBe('invalid_product');
});

it('creates one order for parallel requests with the same id', async () => {
  const fixture = await createTestCenter();
  const id = randomUUID();

  const responses = await Promise.all([createOrder(fixture, { id }), createOrder(fixture, { id })]);

  expect(responses.map(response => response.status)).toEqual([201, 201]);
  expect((await listOrders(fixture)).items).toMatchObject([{ id }]);
});

it('refuses a known id with another quantity', async () => {
  const fixture = await createTestCenter();
  const { id } = (await createOrder(fixture)).body;

  const response = await createOrder(fixture, { id, quantity: 11 });

  expect(response.body.code).toBe('order_already_placed');
});

it("does not return another center's order for its id", async () => {
  const { id, productId } = (await createOrder(await createTestCenter())).body;

  const response = await createOrder(await createTestCenter(), { id, productId });

  expect(response.status).toBe(409);
});

it('pages orders, latest first', async () => {
  const fixture = await createTestCenter();
  for (let quantity = 1; quantity <= PAGE_SIZE + 1; quantity++) {
    clock.advanceTime(MINUTE_MS);
    await createOrder(fixture, { quantity });
  }
  const { nextCursor } = await listOrders(fixture);

  const secondPage = await listOrders(fixture, { cursor: nextCursor });

  expect(secondPage).toMatchObject({ items: [{ quantity: 1 }], nextCursor: null });
});

it('gives the reason for a rejected order', async () => {
  const fixture = await createTestCenter();
  const rejection = { status: 'rejected', rejectionReason: 'An invoice is overdue.' };
  await updateRow(voucherOrders, (await createOrder(fixture)).body.id, rejection);

  const { items } = await listOrders(fixture);

  expect(items).toMatchObject([rejection]);
});

it('counts the orders that await the awarding body', async () => {
  const fixture = await createTestCenter();
  await createOrder(fixture);
  await updateRow(voucherOrders, (await createOrder(fixture)).body.id, { status: 'rejected' });

  const response = await fixture.manager.get(`/centers/${fixture.center.id}/voucher-counts`);

  expect(response.body.submittedOrderCount).toBe(1);
});
