import { randomBytes } from 'node:crypto';
import { insertRow } from './database';
import { DAY_MS, getTimeAfter } from './factories';

/** Creates a fulfilled order with one "IT Service Essentials" voucher. */
export async function createTestVoucher(fixture, overrides = {}) {
  const order = await insertRow('voucher_orders', {
    center_id: fixture.center.id,
    product_id: fixture.product.id,
    quantity: 1,
    status: 'fulfilled',
    processed_status: 'fulfilled',
  });
  return insertRow('vouchers', {
    order_id: order.id,
    product_id: fixture.product.id,
    code: `ITSE-${randomBytes(2).toString('hex')}-${randomBytes(2).toString('hex')}`.toUpperCase(),
    state: overrides.candidate_id ? 'scheduled' : 'not_scheduled',
    expires_at: getTimeAfter(365 * DAY_MS),
    ...overrides,
  });
}
