import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { memberships, type TestCenter } from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';

/** Throws unless `center` has an active manager other than `userId`. Call `lockCenter` first. */
export async function assertNotLastManager(
  tx: Transaction,
  center: Pick<TestCenter, 'id' | 'name'>,
  userId: string,
): Promise<void> {
  const otherManagerCount = await tx.$count(
    memberships,
    and(
      eq(memberships.centerId, center.id),
      eq(memberships.role, 'manager'),
      eq(memberships.status, 'active'),
      ne(memberships.userId, userId),
    ),
  );
  if (otherManagerCount === 0) {
    throw new ConflictError(
      'last_manager',
      `You're the last manager of ${center.name}. Add another manager or delete the center first.`,
    );
  }
}
