import { inArray } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { outboxMessages, type OutboxMessage } from '../../db/schema/index.js';
import { consumeMailQuota } from './mailQuota.js';

interface CandidateMessage {
  candidateId: string;
  kind: OutboxMessage['kind'];
}

/**
 * Queues `messages` from the signed-in user and counts them against the mail quota. The caller must
 * hold the exam's row lock. A candidate's earlier row is replaced by one with a new id, so a send
 * that is still in flight finds no row to record its outcome on.
 */
export async function enqueueCandidateMessages(
  tx: Transaction,
  { user }: RequestContext,
  centerId: string,
  messages: CandidateMessage[],
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const candidateIds = messages.map(message => message.candidateId);
  await consumeMailQuota(tx, { userId: user.id, centerId, mailCount: messages.length });
  await tx.delete(outboxMessages).where(inArray(outboxMessages.candidateId, candidateIds));
  await tx
    .insert(outboxMessages)
    .values(messages.map(message => ({ ...message, replyTo: user.email })));
}

export async function enqueueInvitations(
  tx: Transaction,
  context: RequestContext,
  centerId: string,
  candidateIds: string[],
): Promise<void> {
  await enqueueCandidateMessages(
    tx,
    context,
    centerId,
    candidateIds.map(candidateId => ({ candidateId, kind: 'invitation' })),
  );
}
