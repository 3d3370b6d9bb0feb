import type { Schemas } from '../../src/services/api/types';
import { createId } from '../../src/utils/createId';
import { DAY_MS, toLocalDateTime } from '../../src/utils/time';
import { CENTER, getTimestampAfter, PRODUCTS, USERS } from './fixtures';

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after today at the center. */
export function getDateAfter(dayCount: number): string {
  const today = toLocalDateTime(Date.now(), CENTER.timezone).date;
  return toLocalDateTime(getTimestampAfter(dayCount * DAY_MS, today), 'UTC').date;
}

/** By default, an unassigned IT Service Essentials voucher. Its id is its code. */
export function createVoucher(
  code: string,
  overrides: Partial<Schemas['Voucher']> = {},
): Schemas['Voucher'] {
  return {
    id: code,
    code,
    orderId: 'order-fulfilled',
    orderedAt: getTimestampAfter(-40 * DAY_MS),
    productId: PRODUCTS.itService.id,
    productTitle: PRODUCTS.itService.title,
    state: 'not_scheduled',
    expiresAt: getDateAfter(325),
    isExpiringSoon: false,
    candidateId: null,
    assignment: null,
    ...overrides,
  };
}

export function createVoucherOrder(
  product: Schemas['ExamProduct'],
  overrides: Partial<Schemas['VoucherOrder']> = {},
): Schemas['VoucherOrder'] {
  return {
    id: createId(),
    centerId: CENTER.id,
    productId: product.id,
    productTitle: product.title,
    quantity: 20,
    status: 'submitted',
    rejectionReason: null,
    createdByName: USERS.manager.displayName,
    createdAt: getTimestampAfter(0),
    ...overrides,
  };
}
