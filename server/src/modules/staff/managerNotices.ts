import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { memberships, users } from '../../db/schema/index.js';
import type { MailContent } from '../../mail/mailer.js';
import { enqueueNotices } from '../../mail/outbox.js';

/** An exam or a voucher order. */
interface ManagedResource {
  centerId: string;
  createdBy: string | null;
}

/**
 * Queues `content` for the manager who created `resource`, or for every manager when that person
 * no longer is one, and for `otherUserId` while that user is a member.
 */
export async function enqueueManagerNotice(
  tx: Transaction,
  resource: ManagedResource,
  content: MailContent,
  otherUserId?: string | null,
): Promise<void> {
  const members = await tx
    .select({ id: users.id, email: users.email, role: memberships.role })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.centerId, resource.centerId), eq(memberships.status, 'active')));
  const managers = members.filter(member => member.role === 'manager');
  const creator = managers.find(manager => manager.id === resource.createdBy);
  const recipients = new Set([
    ...(creator ? [creator] : managers),
    ...members.filter(member => member.id === otherUserId),
  ]);

  await enqueueNotices(
    tx,
    Array.from(recipients, ({ email }) => ({ ...content, to: email })),
  );
}
