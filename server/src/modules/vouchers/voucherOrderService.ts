import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Queryable } from '../../db/client.js';
import { examProducts, users, voucherOrders } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import {
  createPage,
  decodeCursor,
  followsCursor,
  PAGE_SIZE,
  timestampKeySchema,
  type Page,
} from '../../http/pagination.js';
import { getManagedCenter } from '../centers/centerAccess.js';
import { lockManagedCenter } from '../centers/centerLock.js';
import { assertProductExists } from '../products/productGuards.js';
import type { VoucherOrderBody, VoucherOrderDetail } from './voucherSchemas.js';

const SORT_KEY = [voucherOrders.createdAt, voucherOrders.id];

function selectOrders(
  db: Queryable,
  centerId: string,
  condition: SQL | undefined,
): Promise<VoucherOrderDetail[]> {
  return db
    .select({
      ...getTableColumns(voucherOrders),
      productTitle: examProducts.title,
      createdByName: users.displayName,
    })
    .from(voucherOrders)
    .innerJoin(examProducts, eq(examProducts.id, voucherOrders.productId))
    .leftJoin(users, eq(users.id, voucherOrders.createdBy))
    .where(and(eq(voucherOrders.centerId, centerId), condition))
    .orderBy(...SORT_KEY.map(desc))
    .limit(PAGE_SIZE + 1);
}

export async function listVoucherOrders(
  { db, user }: RequestContext,
  centerId: string,
  cursor: string | undefined,
): Promise<Page<VoucherOrderDetail>> {
  await getManagedCenter(db, centerId, user.id);
  const isOlderThanCursor = cursor
    ? followsCursor(SORT_KEY, decodeCursor(cursor, timestampKeySchema), 'desc')
    : undefined;
  const rows = await selectOrders(db, centerId, isOlderThanCursor);
  return createPage(rows, order => [order.createdAt, order.id]);
}

/** Returns the stored order when `id` is known and the product and quantity are the same. */
export async function createVoucherOrder(
  { db, user, clock }: RequestContext,
  centerId: string,
  { id = randomUUID(), productId, quantity }: VoucherOrderBody,
): Promise<VoucherOrderDetail> {
  await runInTransaction(db, async tx => {
    await lockManagedCenter(tx, centerId, user.id, 'share');
    await assertProductExists(tx, productId);

    await tx
      .insert(voucherOrders)
      .values({ id, centerId, productId, quantity, createdBy: user.id, createdAt: clock.now() })
      .onConflictDoNothing({ target: voucherOrders.id });
  });

  const [order] = await selectOrders(db, centerId, eq(voucherOrders.id, id));
  if (order?.productId !== productId || order.quantity !== quantity) {
    throw new ConflictError(
      'order_already_placed',
      'This order was already placed with other details. Check Orders before you order again.',
    );
  }
  return order;
}
