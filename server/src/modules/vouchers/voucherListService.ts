import { and, eq, gte, inArray, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { RequestContext } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import { examProducts, vouchers, type TestCenter } from '../../db/schema/index.js';
import {
  createPage,
  cursorTextSchema,
  decodeCursor,
  followsCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { getLocalDate } from '../../utils/time.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { isExpiringSoon, matchesVoucherSearch } from './voucherConditions.js';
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
 * Selects the page's voucher codes. It reads at most one page of unexpired and one page of expired
 * vouchers per product from `vouchers_list_index`, so the center's other vouchers are not sorted.
 */
function selectPageCodes(
  db: Queryable,
  condition: SQL | undefined,
  sortKey: SQLWrapper[],
  today: string,
): SQL {
  const selectRange = (expiryCondition: SQL): SQLWrapper =>
    db
      .select({ expiresAt: vouchers.expiresAt, code: vouchers.code })
      .from(vouchers)
      .where(and(eq(vouchers.productId, examProducts.id), expiryCondition, condition))
      .orderBy(vouchers.expiresAt, vouchers.code)
      .limit(PAGE_SIZE + 1);
  const unexpiredRange = selectRange(gte(vouchers.expiresAt, today));
  const expiredRange = selectRange(lt(vouchers.expiresAt, today));
  return sql`(select ${vouchers.code}
    from ${examProducts}, lateral (${unexpiredRange} union all ${expiredRange}) as ${vouchers}
    order by ${sql.join(sortKey, sql`, `)}
    limit ${PAGE_SIZE + 1})`;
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
  const condition = and(
    eq(vouchers.centerId, center.id),
    filter,
    cursor ? followsCursor(sortKey, decodeCursor(cursor, sortKeySchema)) : undefined,
  );

  const pageCodes = selectPageCodes(db, condition, sortKey, today);
  const rows = await selectVoucherDetails(
    context,
    center,
    inArray(vouchers.code, pageCodes),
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
