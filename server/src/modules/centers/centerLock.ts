import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/client.js';
import { testCenters, type TestCenter } from '../../db/schema/index.js';
import { getManagedCenter } from './centerAccess.js';

/** The default strength serializes changes to a center's staff, venues and rooms. */
export async function lockCenter(
  tx: Transaction,
  centerId: string,
  strength: LockStrength = 'no key update',
): Promise<void> {
  await tx
    .select({ id: testCenters.id })
    .from(testCenters)
    .where(eq(testCenters.id, centerId))
    .for(strength);
}

/** Like `getManagedCenter`, after the lock, so it sees a revocation that committed meanwhile. */
export async function lockManagedCenter(
  tx: Transaction,
  centerId: string,
  userId: string,
  strength?: LockStrength,
): Promise<TestCenter> {
  await lockCenter(tx, centerId, strength);
  return getManagedCenter(tx, centerId, userId);
}
