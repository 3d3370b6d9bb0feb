import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { examProducts, testCenters, voucherOrders, vouchers } from '../../db/schema/index.js';
import { formatCount } from '../../utils/text.js';
import { toLocalTime } from '../../utils/time.js';
import { enqueueManagerNotice } from '../staff/managerNotices.js';
import { formatRejectionReason } from './rejectionReason.js';
import { generateVoucherCode } from './voucherCode.js';

const VALIDITY_MONTHS = 12;

type VoucherOrder = typeof voucherOrders.$inferSelect;

/** Tops the order up to its quantity: the back office may have inserted vouchers of its own. */
async function issueVouchers(
  tx: Transaction,
  order: VoucherOrder,
  productCode: string,
  expiresAt: string,
): Promise<void> {
  let missingCount = order.quantity - (await tx.$count(vouchers, eq(vouchers.orderId, order.id)));
  // The loop repeats only when a random code already exists.
  while (missingCount > 0) {
    const rows = Array.from({ length: missingCount }, () => ({
      orderId: order.id,
      productId: order.productId,
      code: generateVoucherCode(productCode),
      expiresAt,
    }));
    const { rowCount } = await tx.insert(vouchers).values(rows).onConflictDoNothing();
    missingCount -= rowCount ?? 0;
  }
}

/** Applies what follows from the back office's change of `order.status`. The row must be locked. */
export async function applyOrderConsequences(
  tx: Transaction,
  order: VoucherOrder,
  now: Date,
): Promise<void> {
  const product = getSingleRow(
    await tx.select().from(examProducts).where(eq(examProducts.id, order.productId)),
  );
  const center = getSingleRow(
    await tx.select().from(testCenters).where(eq(testCenters.id, order.centerId)),
  );
  const details = [
    { label: 'Center', value: center.name },
    { label: 'Exam', value: product.title },
    { label: 'Order', value: formatCount(order.quantity, 'voucher') },
  ];

  if (order.status === 'fulfilled') {
    const expiryDate = toLocalTime(now, center.timezone).plus({ months: VALIDITY_MONTHS });
    await issueVouchers(tx, order, product.code, expiryDate.toFormat('yyyy-MM-dd'));
    await enqueueManagerNotice(tx, order, {
      subject: `Vouchers ready: ${product.title}`,
      heading: 'Your vouchers are ready',
      paragraphs: ['You can assign them in Invigil, under Vouchers.'],
      details,
    });
  } else if (order.status === 'rejected') {
    await enqueueManagerNotice(tx, order, {
      subject: `Order rejected: ${product.title}`,
      heading: 'Your voucher order was rejected',
      paragraphs: [formatRejectionReason(order.rejectionReason)],
      details,
    });
  }
}
