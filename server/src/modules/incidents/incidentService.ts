import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { incidentNotes } from '../../db/schema/index.js';
import { isClosedOut, OperationIdConflictError } from '../closeout/addendumGuards.js';
import { getExamAccess, lockExam } from '../exams/examAccess.js';
import { assertActionAllowed, requireActionWindow } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { getActorName } from '../users/userService.js';
import type { IncidentNote, IncidentNoteInput } from './incidentSchemas.js';

export async function listIncidentNotes(
  context: RequestContext,
  examId: string,
): Promise<IncidentNote[]> {
  requireActionWindow('noteIncidents', await getExamAccess(context, examId));
  return context.db
    .select()
    .from(incidentNotes)
    .where(eq(incidentNotes.examId, examId))
    .orderBy(incidentNotes.recordedAt, incidentNotes.operationId);
}

export function addIncidentNote(
  context: RequestContext,
  examId: string,
  input: IncidentNoteInput,
): Promise<IncidentNote> {
  return runInTransaction(context.db, async tx => {
    const access = await lockExam(tx, context, examId);
    requireActionWindow('noteIncidents', access);
    const [storedNote] = await tx
      .select()
      .from(incidentNotes)
      .where(
        and(eq(incidentNotes.examId, examId), eq(incidentNotes.operationId, input.operationId)),
      );
    if (storedNote) {
      return storedNote;
    }

    const isAddendum = isClosedOut(access, context.clock.now());
    if (!isAddendum) {
      assertActionAllowed('noteIncidents', access, context.clock.now());
    }
    const [note] = await tx
      .insert(incidentNotes)
      .values({ ...input, examId, isAddendum, recordedByName: getActorName(context) })
      .onConflictDoNothing()
      .returning();
    if (!note) {
      throw new OperationIdConflictError();
    }
    await recordExamEvent(tx, context, { examId, type: 'incident_noted' });
    return note;
  });
}
