import { inArray } from 'drizzle-orm';
import type { Dependencies } from '../context.js';
import { exams } from '../db/schema/index.js';
import { isDueToStart } from '../modules/exams/examStatus.js';

export async function startDueExams({ db, clock }: Dependencies): Promise<void> {
  const dueExamIds = db
    .select({ id: exams.id })
    .from(exams)
    .where(isDueToStart(clock.now()))
    .for('no key update', { skipLocked: true });
  await db.update(exams).set({ status: 'started' }).where(inArray(exams.id, dueExamIds));
}
