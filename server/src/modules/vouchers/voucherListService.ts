import { and, eq, gte, inArray, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { RequestContext } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { examProducts, voucherOrders, vouchers, type TestCenter } from '../../db/schema/index.js';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { getLocalDate } from '../../utils/time.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { cursorTextSchema, followsCursor } from './keyset.js';
import { belongsToCenter, isExpiringSoon, matchesVoucherSearch } from './voucherConditions.js';
import { selectVoucherDetails } from './voucherDetails.js';
import type { VoucherDetail, VoucherListQuery } from './voucherSchemas.js';

/** Product title, product id, whether the expiry date has passed, expiry date and code. */
const sortKeySchema = z.tuple([
  cursorTextSchema,
  idSchema,
  z.boolean(),
  z.iso.date().refine(date => date >= '0001'),
  cursorTextSchema,
]);

/**
 * Selects the ids of one page of unexpired and one page of expired vouchers per product, a superset
 * of the list's page. Each is an index range scan, so the center's other vouchers are not sorted.
 */
function selectLeadingVoucherIds(
  db: Queryable,
  productCondition: SQL | undefined,
  voucherCondition: SQL | undefined,
  today: string,
): SQLWrapper {
  const selectRange = (expiryCondition: SQL): SQLWrapper =>
    db
      .select({ id: vouchers.id })
      .from(vouchers)
      .where(and(eq(vouchers.productId, examProducts.id), expiryCondition, voucherCondition))
      .orderBy(vouchers.expiresAt, vouchers.code)
      .limit(PAGE_SIZE + 1);
  const unexpiredIds = selectRange(gte(vouchers.expiresAt, today));
  const expiredIds = selectRange(lt(vouchers.expiresAt, today));
  return sql`(select leading_vouchers.id
    from ${examProducts}, lateral (${unexpiredIds} union all ${expiredIds}) as leading_vouchers
    where ${productCondition})`;
}

/** Sorts by product, then by expiry date with the dates that have passed last. */
async function getVoucherPage(
  context: RequestContext,
  center: TestCenter,
  filter: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<VoucherDetail>> {
  const { db, clock } = context;
  const today = getLocalDate(clock.now(), center.timezone);
  const sortKey = [
    examProducts.title,
    examProducts.id,
    lt(vouchers.expiresAt, today),
    vouchers.expiresAt,
    vouchers.code,
  ];
  const cursorKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const orderedProductIds = db
    .select({ id: voucherOrders.productId })
    .from(voucherOrders)
    .where(eq(voucherOrders.centerId, center.id));

  const voucherIds = selectLeadingVoucherIds(
    db,
    and(
      inArray(examProducts.id, orderedProductIds),
      cursorKey && gte(examProducts.title, cursorKey[0]),
    ),
    and(belongsToCenter(db, center.id), filter, cursorKey && followsCursor(sortKey, cursorKey)),
    today,
  );
  const rows = await selectVoucherDetails(
    context,
    center,
    inArray(vouchers.id, voucherIds),
    sortKey,
  );
  return createPage(rows, ({ productTitle, productId, expiresAt, code }) => [
    productTitle,
    productId,
    expiresAt < today,
    expiresAt,
    code,
  ]);
}

export async function listVouchers(
  context: RequestContext,
  centerId: string,
  { state, search, cursor }: VoucherListQuery,
): Promise<Page<VoucherDetail>> {
  const center = await getManagedCenter(context.db, centerId, context.user.id);
  const filter = and(
    state && eq(vouchers.state, state),
    matchesVoucherSearch(context.db, centerId, search),
  );
  return getVoucherPage(context, center, filter, cursor);
}

export async function listExpiringVouchers(
  context: RequestContext,
  centerId: string,
  cursor: string | undefined,
): Promise<Page<VoucherDetail>> {
  const center = await getManagedCenter(context.db, centerId, context.user.id);
  const today = getLocalDate(context.clock.now(), center.timezone);
  return getVoucherPage(context, center, isExpiringSoon(today), cursor);
}
