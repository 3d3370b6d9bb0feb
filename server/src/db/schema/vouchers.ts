import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { candidates } from './candidates.js';
import { testCenters } from './centers.js';
import { createIdColumn, createTimestampColumn } from './columns.js';
import { examProducts } from './exams.js';

export const voucherOrderStatus = pgEnum('voucher_order_status', [
  'submitted',
  'fulfilled',
  'rejected',
]);

export const voucherOrders = pgTable(
  'voucher_orders',
  {
    id: createIdColumn(),
    centerId: uuid()
      .notNull()
      .references(() => testCenters.id),
    productId: uuid()
      .notNull()
      .references(() => examProducts.id),
    quantity: integer().notNull(),
    status: voucherOrderStatus().notNull().default('submitted'),
    /** The last `status` whose back-office consequences have been applied. */
    processedStatus: voucherOrderStatus().notNull().default('submitted'),
    rejectionReason: text(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    index().on(table.centerId, table.createdAt, table.id),
    index('voucher_orders_submitted_index')
      .on(table.centerId)
      .where(sql`${table.status} = 'submitted'`),
    index('voucher_orders_unprocessed_index')
      .on(table.id)
      .where(sql`${table.status} <> ${table.processedStatus}`),
    check('voucher_orders_quantity_range', sql`${table.quantity} between 1 and 200`),
  ],
);

export const voucherState = pgEnum('voucher_state', ['not_scheduled', 'scheduled', 'redeemed']);

export const vouchers = pgTable(
  'vouchers',
  {
    id: createIdColumn(),
    orderId: uuid()
      .notNull()
      .references(() => voucherOrders.id),
    /** A trigger, which a migration adds, copies this from the order. */
    centerId: uuid()
      .notNull()
      .$default(() => sql`default`),
    code: text().notNull().unique(),
    productId: uuid()
      .notNull()
      .references(() => examProducts.id),
    candidateId: uuid()
      .unique('vouchers_candidate_id_unique')
      .references(() => candidates.id),
    state: voucherState().notNull().default('not_scheduled'),
    /** The last valid day, as `YYYY-MM-DD`. */
    expiresAt: date({ mode: 'string' }).notNull(),
  },
  table => [
    index().on(table.orderId),
    index('vouchers_list_index').on(
      table.centerId,
      table.productId,
      table.state,
      table.expiresAt,
      table.code,
    ),
    check(
      'vouchers_state_matches_candidate',
      sql`(${table.state} = 'not_scheduled') = (${table.candidateId} is null)`,
    ),
  ],
);
