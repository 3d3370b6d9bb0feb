import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createTestCandidate,
  createTestCenter,
  createTestExam,
  createTestMember,
  createTestVoucher,
  findRow,
  insertRow,
  updateRow,
} from '../../../test/factories.js';
import { clock, db, runJobs, smtpSink } from '../../../test/testServer.js';
import { exams, memberships, voucherOrders, vouchers } from '../../db/schema/index.js';

function listRecipients() {
  return smtpSink.messages.flatMap(message => message.recipients).sort();
}

describe('an exam status changed by SQL', () => {
  async function createPendingExam() {
    const fixture = await createTestCenter();
    return { ...fixture, exam: await createTestExam(fixture, { status: 'pending_approval' }) };
  }

  it('mails an approval to the booking manager and the proctor', async () => {
    const { center, manager, proctor, exam } = await createPendingExam();
    await createTestMember(center, 'manager');

    await updateRow(exams, exam.id, { status: 'approved' });
    await runJobs();

    expect(listRecipients()).toEqual([manager.email, proctor.email].sort());
  });

  it('mails the other managers when the booking manager has been revoked', async () => {
    const { center, manager, exam } = await createPendingExam();
    const otherManager = await createTestMember(center, 'manager');
    await updateRow(memberships, manager.membershipId, { status: 'revoked' });

    await updateRow(exams, exam.id, { status: 'rejected' });
    await runJobs();

    expect(listRecipients()).toEqual([otherManager.email]);
  });

  it('mails the reason for a rejection to the manager', async () => {
    const { manager, exam } = await createPendingExam();

    await updateRow(exams, exam.id, { status: 'rejected', rejectionReason: 'Paper withdrawn.' });
    await runJobs();

    expect(smtpSink.getMessagesTo(manager.email)[0].text).toContain('Paper withdrawn.');
  });

  it('tells an invited candidate of a rejection once, also after the cancellation', async () => {
    const { manager, exam } = await createPendingExam();
    const candidate = await createTestCandidate(exam);

    await updateRow(exams, exam.id, { status: 'rejected' });
    await runJobs();
    await manager.post(`/exams/${exam.id}/cancel`).expect(200);
    await runJobs();

    expect(smtpSink.getMessagesTo(candidate.email)).toHaveLength(1);
  });

  it('releases the vouchers of a rejected exam', async () => {
    const fixture = await createPendingExam();
    const candidate = await createTestCandidate(fixture.exam, { registered: true });
    const voucher = await createTestVoucher(fixture, {
      candidateId: candidate.id,
      state: 'redeemed',
    });

    await updateRow(exams, fixture.exam.id, { status: 'rejected' });
    await runJobs();

    expect((await findRow(vouchers, voucher.id)).state).toBe('not_scheduled');
  });

  it('mails the manager when the exam is completed', async () => {
    const fixture = await createTestCenter();
    const exam = await createTestExam(fixture, { status: 'closed_out' });

    await updateRow(exams, exam.id, { status: 'completed' });
    await runJobs();

    expect(smtpSink.messages).toMatchObject([
      { recipients: [fixture.manager.email], subject: 'Official results: IT Service Essentials' },
    ]);
  });
});

describe('an order status changed by SQL', () => {
  async function createOrder() {
    const { center, product, manager } = await createTestCenter({ timezone: 'Pacific/Auckland' });
    return insertRow(voucherOrders, {
      centerId: center.id,
      productId: product.id,
      quantity: 3,
      createdBy: manager.id,
    });
  }

  function listVouchers(order) {
    return db.select().from(vouchers).where(eq(vouchers.orderId, order.id));
  }

  it("issues vouchers that are valid for 12 months from the center's date", async () => {
    clock.setTime('2027-06-29T20:00:00Z');
    const order = await createOrder();

    await updateRow(voucherOrders, order.id, { status: 'fulfilled' });
    await runJobs();

    expect((await listVouchers(order)).map(voucher => voucher.expiresAt)).toEqual(
      Array(3).fill('2028-06-30'),
    );
  });

  it("counts the back office's own vouchers towards the quantity", async () => {
    const order = await createOrder();
    await insertRow(vouchers, {
      orderId: order.id,
      productId: order.productId,
      code: 'OWN-1',
      expiresAt: '2099-01-01',
    });

    await updateRow(voucherOrders, order.id, { status: 'fulfilled' });
    await runJobs();

    expect(await listVouchers(order)).toHaveLength(3);
  });

  it('mails a fulfilment once when jobs run in parallel', async () => {
    const order = await createOrder();

    await updateRow(voucherOrders, order.id, { status: 'fulfilled' });
    await Promise.all([runJobs(), runJobs(), runJobs()]);

    expect(smtpSink.messages).toMatchObject([{ subject: 'Vouchers ready: IT Service Essentials' }]);
  });

  it('mails the reason for a rejection', async () => {
    const order = await createOrder();

    await updateRow(voucherOrders, order.id, {
      status: 'rejected',
      rejectionReason: 'Invoice overdue.',
    });
    await runJobs();

    expect(smtpSink.messages[0].text).toContain('Invoice overdue.');
  });
});
