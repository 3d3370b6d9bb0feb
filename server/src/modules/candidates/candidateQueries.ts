import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { candidates, type Candidate } from '../../db/schema/index.js';

/** Returns every column, in seat order. Unlike `listRoster`, it applies no visibility rule. */
export function listCandidateRows(db: Queryable, examId: string): Promise<Candidate[]> {
  return db
    .select()
    .from(candidates)
    .where(eq(candidates.examId, examId))
    .orderBy(candidates.seatNumber);
}
