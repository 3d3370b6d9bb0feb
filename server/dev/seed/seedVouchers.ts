import { and, eq, inArray } from 'drizzle-orm';
import type { Dependencies } from '../../src/context.js';
import type { Transaction } from '../../src/db/client.js';
import { getSingleRow } from '../../src/db/rows.js';
import {
  candidates,
  examProducts,
  exams,
  memberships,
  users,
  voucherOrders,
  vouchers,
} from '../../src/db/schema/index.js';
import type { Candidate, Exam } from '../../src/db/schema/index.js';
import { generateVoucherCode } from '../../src/modules/backOffice/voucherCode.js';
import {
  APPROVED_OR_LATER_STATUSES,
  CLOSED_OUT_STATUSES,
} from '../../src/modules/exams/examStatus.js';
import { finalizeExamVouchers } from '../../src/modules/vouchers/voucherLifecycle.js';
import { addMilliseconds, DAY_MS, getLocalDate } from '../../src/utils/time.js';
import { SEED_USERS, type SeedProductCode } from './seedData.js';

type VoucherOrder = typeof voucherOrders.$inferInsert;

interface SeedOrder extends Pick<VoucherOrder, 'quantity' | 'status' | 'rejectionReason'> {
  product: SeedProductCode;
  ageDays: number;
}

const VALIDITY_MS = 365 * DAY_MS;

/** Northgate's orders without assignments. The first has expired and the second expires in 22 days. */
const UNASSIGNED_ORDERS: SeedOrder[] = [
  { product: 'ITSE', quantity: 2, status: 'fulfilled', ageDays: 380 },
  { product: 'ITSE', quantity: 6, status: 'fulfilled', ageDays: 343 },
  { product: 'ITSE', quantity: 15, status: 'fulfilled', ageDays: 41 },
  { product: 'PMF', quantity: 12, status: 'fulfilled', ageDays: 33 },
  { product: 'BEB2', quantity: 3, status: 'fulfilled', ageDays: 18 },
  {
    product: 'DPP',
    quantity: 16,
    status: 'rejected',
    ageDays: 4,
    rejectionReason: 'A new syllabus starts next month. Please order again then.',
  },
  { product: 'BEB2', quantity: 40, status: 'submitted', ageDays: 1 },
];

/** Inserts an order and, when it is fulfilled, its vouchers. The first ones go to `recipients`. */
async function seedOrder(
  tx: Transaction,
  order: VoucherOrder,
  recipients: Candidate[] = [],
): Promise<void> {
  const {
    id: orderId,
    productId,
    createdAt,
  } = getSingleRow(
    await tx
      .insert(voucherOrders)
      .values({ ...order, processedStatus: order.status })
      .returning(),
  );
  if (order.status !== 'fulfilled') {
    return;
  }
  const product = getSingleRow(
    await tx.select().from(examProducts).where(eq(examProducts.id, productId)),
  );
  const rows = Array.from({ length: order.quantity }, (_, index): typeof vouchers.$inferInsert => {
    const candidate = recipients[index];
    return {
      orderId,
      productId,
      code: generateVoucherCode(product.code),
      expiresAt: getLocalDate(addMilliseconds(createdAt, VALIDITY_MS), 'UTC'),
      ...(candidate && {
        candidateId: candidate.id,
        state: candidate.registered ? 'redeemed' : 'scheduled',
      }),
    };
  });
  await tx.insert(vouchers).values(rows);
}

/** Before the start, every ninth candidate is left without a voucher. */
async function seedExamVouchers(tx: Transaction, exam: Exam): Promise<void> {
  const { centerId, productId, createdBy, createdAt, status } = exam;
  const roster = await tx.select().from(candidates).where(eq(candidates.examId, exam.id));
  const recipients = roster.filter(
    ({ seatNumber }) => status !== 'approved' || seatNumber % 9 !== 5,
  );
  if (recipients.length === 0) {
    return;
  }
  await seedOrder(
    tx,
    { centerId, productId, createdBy, createdAt, quantity: recipients.length, status: 'fulfilled' },
    recipients,
  );
  if (CLOSED_OUT_STATUSES.includes(status)) {
    await finalizeExamVouchers(tx, exam.id);
  }
}

async function seedUnassignedOrders(tx: Transaction, now: Date): Promise<void> {
  const owner = getSingleRow(
    await tx
      .select({ centerId: memberships.centerId, createdBy: users.id })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(users.email, SEED_USERS.maria.email), eq(memberships.role, 'manager'))),
  );
  const products = await tx.select().from(examProducts);
  for (const { product, ageDays, ...order } of UNASSIGNED_ORDERS) {
    await seedOrder(tx, {
      ...order,
      ...owner,
      productId: getSingleRow(products.filter(({ code }) => code === product)).id,
      createdAt: addMilliseconds(now, -ageDays * DAY_MS),
    });
  }
}

export async function seedVouchers(tx: Transaction, { clock }: Dependencies): Promise<void> {
  const approvedExams = await tx
    .select()
    .from(exams)
    .where(inArray(exams.status, APPROVED_OR_LATER_STATUSES));
  for (const exam of approvedExams) {
    await seedExamVouchers(tx, exam);
  }
  await seedUnassignedOrders(tx, clock.now());
}
