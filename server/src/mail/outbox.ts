import type { Transaction } from '../db/client.js';
import { outboxMessages } from '../db/schema/index.js';
import type { Mail } from './mailer.js';

/** Queues mail that is sent, with retries, once `tx` has committed. */
export async function enqueueNotices(tx: Transaction, mails: Mail[]): Promise<void> {
  if (mails.length > 0) {
    await tx.insert(outboxMessages).values(mails.map(mail => ({ kind: 'notice' as const, mail })));
  }
}
