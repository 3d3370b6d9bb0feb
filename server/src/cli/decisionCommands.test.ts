import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { runBackOffice } from '../../test/backOffice.js';
import { createTestCenter, createTestExam, findRow, insertRow } from '../../test/factories.js';
import { voucherOrders } from '../db/schema/index.js';

async function createPendingWork() {
  const fixture = await createTestCenter();
  return {
    manager: fixture.manager,
    exam: await createTestExam(fixture, { status: 'pending_approval' }),
    order: await insertRow(voucherOrders, {
      centerId: fixture.center.id,
      productId: fixture.product.id,
      quantity: 5,
    }),
  };
}

it.each(['exam', 'order'])('lists a pending %s', async resourceName => {
  const pendingWork = await createPendingWork();

  expect(await runBackOffice('list-pending')).toContain(pendingWork[resourceName].id);
});

it.each([
  [['approve-exam'], { status: 'approved', rejectionReason: null }],
  [['reject-exam', '--reason', 'No paper.'], { status: 'rejected', rejectionReason: 'No paper.' }],
])('runs %j on a pending exam', async (commandArguments, expectedExam) => {
  const { manager, exam } = await createPendingWork();

  await runBackOffice(...commandArguments, exam.id);

  expect((await manager.get(`/exams/${exam.id}`)).body).toMatchObject(expectedExam);
});

it.each([
  [['fulfil-order'], { status: 'fulfilled', rejectionReason: null }],
  [['reject-order', '--reason', 'Unpaid.'], { status: 'rejected', rejectionReason: 'Unpaid.' }],
])('runs %j on a submitted order', async (commandArguments, expectedOrder) => {
  const { order } = await createPendingWork();

  await runBackOffice(...commandArguments, order.id);

  expect(await findRow(voucherOrders, order.id)).toMatchObject(expectedOrder);
});

it('refuses to fulfil a rejected order', async () => {
  const { order } = await createPendingWork();
  await runBackOffice('reject-order', order.id, '--reason', 'Unpaid.');

  await expect(runBackOffice('fulfil-order', order.id)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('from rejected to fulfilled') },
  });
});

it.each(['approve-exam', 'fulfil-order'])('names an unknown id given to %s', async command => {
  const unknownId = randomUUID();

  await expect(runBackOffice(command, unknownId)).rejects.toThrow(unknownId);
});
