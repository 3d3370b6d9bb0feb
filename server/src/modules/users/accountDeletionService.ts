import { and, eq, inArray, ne } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { invitations, memberships, testCenters, users } from '../../db/schema/index.js';
import { isActiveMember } from '../centers/centerAccess.js';
import { assertNotLastManager } from '../staff/lastManager.js';

/** Locks in id order, so two members of the same centers cannot deadlock. */
async function lockUserCenters(tx: Transaction, userId: string): Promise<void> {
  const centerIds = tx
    .select({ id: memberships.centerId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  await tx
    .select({ id: testCenters.id })
    .from(testCenters)
    .where(inArray(testCenters.id, centerIds))
    .orderBy(testCenters.id)
    .for('no key update');
}

/** Reports and history keep the user's name, which they store as text. */
export async function deleteUser({ db, user }: RequestContext): Promise<void> {
  await runInTransaction(db, async tx => {
    await lockUserCenters(tx, user.id);
    const managedCenters = await tx
      .select({ id: testCenters.id, name: testCenters.name })
      .from(testCenters)
      .innerJoin(memberships, isActiveMember(user.id))
      .where(eq(memberships.role, 'manager'));
    for (const center of managedCenters) {
      await assertNotLastManager(tx, center, user.id);
    }

    await tx
      .delete(invitations)
      .where(and(eq(invitations.email, user.email), ne(invitations.status, 'sent')));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
