import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { examEvents } from '../../db/schema/index.js';
import { getActorName } from '../users/userService.js';

type ExamEventInput = Omit<typeof examEvents.$inferInsert, 'actorName' | 'createdAt'>;

/** Adds an action of the signed-in user to an exam's history. */
export async function recordExamEvent(
  tx: Transaction,
  context: RequestContext,
  event: ExamEventInput,
): Promise<void> {
  await tx
    .insert(examEvents)
    .values({ ...event, actorName: getActorName(context), createdAt: context.clock.now() });
}
