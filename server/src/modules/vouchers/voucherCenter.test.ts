import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestCenter, createTestVoucher } from '../../../test/factories.js';
import { db } from '../../../test/testServer.js';

function insertVoucherBySql(orderId, productId) {
  return db.execute(sql`insert into vouchers (order_id, product_id, code, expires_at)
    values (${orderId}, ${productId}, ${randomUUID()}, current_date) returning center_id`);
}

it("gives a voucher that is inserted by SQL its order's center", async () => {
  const fixture = await createTestCenter();
  const { orderId, productId } = await createTestVoucher(fixture);

  const { rows } = await insertVoucherBySql(orderId, productId);

  expect(rows).toEqual([{ center_id: fixture.center.id }]);
});

it("replaces a center that differs from the order's", async () => {
  const fixture = await createTestCenter();
  const { center: otherCenter } = await createTestCenter();

  const voucher = await createTestVoucher(fixture, { centerId: otherCenter.id });

  expect(voucher.centerId).toBe(fixture.center.id);
});

it('names the order_id when there is no such order', async () => {
  const { product } = await createTestCenter();
  const orderId = randomUUID();

  await expect(insertVoucherBySql(orderId, product.id)).rejects.toMatchObject({
    cause: { message: `vouchers.order_id ${orderId} is not in voucher_orders` },
  });
});
