import { and, eq } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction, type Queryable, type Transaction } from '../../db/client.js';
import { candidates, closeoutReports, exams, incidentNotes } from '../../db/schema/index.js';
import { ConflictError, FieldError, NotFoundError } from '../../http/errors.js';
import { formatCount } from '../../utils/text.js';
import { getExamAccess, lockExam } from '../exams/examAccess.js';
import { assertActionAllowed, requireActionWindow } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { getActorName } from '../users/userService.js';
import { finalizeExamVouchers } from '../vouchers/voucherLifecycle.js';
import { isClosedOut, OperationIdConflictError } from './addendumGuards.js';
import type { Closeout, CloseoutInput } from './closeoutSchemas.js';

async function loadCloseout(db: Queryable, examId: string): Promise<Closeout> {
  const [report, ...addenda] = await db
    .select()
    .from(closeoutReports)
    .where(eq(closeoutReports.examId, examId))
    .orderBy(closeoutReports.isAddendum, closeoutReports.submittedAt, closeoutReports.id);
  // The back office can set `closed_out` by SQL without inserting a report.
  if (!report) {
    throw new NotFoundError('closeout report');
  }
  return { ...report, addenda };
}

export async function getCloseout(context: RequestContext, examId: string): Promise<Closeout> {
  assertActionAllowed('viewCloseout', await getExamAccess(context, examId), context.clock.now());
  return loadCloseout(context.db, examId);
}

async function hasReport(tx: Transaction, examId: string, operationId: string): Promise<boolean> {
  const reportCount = await tx.$count(
    closeoutReports,
    and(eq(closeoutReports.examId, examId), eq(closeoutReports.operationId, operationId)),
  );
  return reportCount > 0;
}

async function assertAttendanceComplete(tx: Transaction, examId: string): Promise<void> {
  const unmarkedCount = await tx.$count(
    candidates,
    and(eq(candidates.examId, examId), eq(candidates.attendance, 'unknown')),
  );
  if (unmarkedCount > 0) {
    throw new ConflictError(
      'attendance_incomplete',
      `Mark ${formatCount(unmarkedCount, 'more candidate')} present or absent before you close out.`,
      { unmarkedCount },
    );
  }
}

/** A timestamped incident note of the exam also counts as a description. */
async function assertIncidentDescribed(
  tx: Transaction,
  examId: string,
  input: CloseoutInput,
): Promise<void> {
  if (!input.incident || input.incidentNotes !== '') {
    return;
  }
  const noteCount = await tx.$count(incidentNotes, eq(incidentNotes.examId, examId));
  if (noteCount === 0) {
    throw new FieldError('incidentNotes', 'incident_notes_required', 'Describe the incident.');
  }
}

async function insertReport(
  tx: Transaction,
  context: RequestContext,
  report: CloseoutInput & { examId: string; isAddendum: boolean },
): Promise<void> {
  const { rowCount } = await tx
    .insert(closeoutReports)
    .values({
      ...report,
      submittedBy: context.user.id,
      submittedByName: getActorName(context),
      submittedAt: context.clock.now(),
    })
    .onConflictDoNothing({ target: closeoutReports.operationId });
  if (rowCount === 0) {
    throw new OperationIdConflictError();
  }
}

/** The first report closes the exam; a later one is stored as an addendum. */
export function submitCloseout(
  context: RequestContext,
  examId: string,
  input: CloseoutInput,
): Promise<Closeout> {
  // Read before `lockExam`, so an exam that is started at `now` is also stored as started.
  const now = context.clock.now();
  return runInTransaction(context.db, async tx => {
    const access = await lockExam(tx, context, examId);
    requireActionWindow('closeOut', access);
    if (await hasReport(tx, examId, input.operationId)) {
      return loadCloseout(tx, examId);
    }

    await assertIncidentDescribed(tx, examId, input);
    const isAddendum = isClosedOut(access, now);
    if (!isAddendum) {
      assertActionAllowed('closeOut', access, now);
      await assertAttendanceComplete(tx, examId);
      await tx.update(exams).set({ status: 'closed_out' }).where(eq(exams.id, examId));
      await finalizeExamVouchers(tx, examId);
    }
    await insertReport(tx, context, { ...input, examId, isAddendum });
    await recordExamEvent(tx, context, {
      examId,
      type: isAddendum ? 'addendum_submitted' : 'closed_out',
    });
    return loadCloseout(tx, examId);
  });
}
