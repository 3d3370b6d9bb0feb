import { and, eq, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import {
  answerSheets,
  attendanceUpdates,
  candidates,
  type AttendanceRecord,
} from '../../db/schema/index.js';
import { ConflictError } from '../../http/errors.js';
import { IS_SUBMITTED_SHEET } from '../answerSheets/answerSheetQueries.js';
import { getActorName } from '../users/userService.js';
import { listLastUpdates, type CandidateState, type DecidedUpdate } from './attendanceRules.js';

const { placeholder } = sql;

const getRecordsQuery = definePreparedQuery(db =>
  db
    .select()
    .from(attendanceUpdates)
    .where(sql`${attendanceUpdates.operationId} = any(${placeholder('operationIds')})`)
    .prepare('list_attendance_records'),
);

const getCandidateStatesQuery = definePreparedQuery(db =>
  db
    .select({
      id: candidates.id,
      name: candidates.name,
      attendance: candidates.attendance,
      attendanceOperationId: candidates.attendanceOperationId,
      hasSubmittedSheet: sql<boolean>`${answerSheets.id} is not null`,
    })
    .from(candidates)
    .leftJoin(answerSheets, and(eq(answerSheets.candidateId, candidates.id), IS_SUBMITTED_SHEET))
    .where(
      and(
        sql`${candidates.id} = any(${placeholder('candidateIds')})`,
        eq(candidates.examId, placeholder('examId')),
      ),
    )
    .prepare('list_attendance_states'),
);

const getSaveQuery = definePreparedQuery(db => {
  const updateCandidates = db
    .update(candidates)
    .set({ attendance: sql`applied.attendance`, attendanceOperationId: sql`applied.operation_id` })
    .from(
      sql`unnest(
        ${placeholder('appliedCandidateIds')}::uuid[],
        ${placeholder('appliedAttendances')}::attendance_status[],
        ${placeholder('appliedOperationIds')}::uuid[]
      ) as applied (candidate_id, attendance, operation_id)`,
    )
    .where(eq(candidates.id, sql`applied.candidate_id`));
  // The select list follows the column order of `attendanceUpdates`.
  const records = sql`select
    unnest(${placeholder('operationIds')}::uuid[]),
    unnest(${placeholder('previousOperationIds')}::uuid[]),
    ${placeholder('examId')}::uuid,
    unnest(${placeholder('candidateIds')}::uuid[]),
    unnest(${placeholder('attendances')}::attendance_status[]),
    unnest(${placeholder('outcomes')}::attendance_outcome[]),
    unnest(${placeholder('errorCodes')}::attendance_error_code[]),
    unnest(${placeholder('conflictingOperationIds')}::uuid[]),
    ${placeholder('recordedBy')}::uuid,
    ${placeholder('recordedByName')}::text,
    unnest(${placeholder('recordedAts')}::timestamptz[]),
    ${placeholder('receivedAt')}::timestamptz`;
  return db
    .with(db.$with('updated_candidates').as(updateCandidates))
    .insert(attendanceUpdates)
    .select(records)
    .onConflictDoNothing()
    .prepare('save_attendance_updates');
});

/** Returns the exam's recorded updates among `operationIds`, by id. */
export async function findRecords(
  tx: Transaction,
  examId: string,
  operationIds: string[],
): Promise<Map<string, AttendanceRecord>> {
  const records =
    operationIds.length > 0 ? await getRecordsQuery(tx).execute({ operationIds }) : [];
  // With this condition in SQL, the generic plan also scans every index entry of the exam.
  const examRecords = records.filter(record => record.examId === examId);
  return new Map(examRecords.map(record => [record.operationId, record]));
}

export function listCandidateStates(
  tx: Transaction,
  examId: string,
  candidateIds: string[],
): Promise<CandidateState[]> {
  return getCandidateStatesQuery(tx).execute({ examId, candidateIds });
}

/** Records every update and writes the applied ones to their candidates, in one statement. */
export async function saveUpdates(
  tx: Transaction,
  context: RequestContext,
  examId: string,
  updates: DecidedUpdate[],
): Promise<void> {
  const appliedUpdates = listLastUpdates(updates.filter(update => update.outcome === 'applied'));
  const { rowCount } = await getSaveQuery(tx).execute({
    appliedCandidateIds: appliedUpdates.map(update => update.candidateId),
    appliedAttendances: appliedUpdates.map(update => update.attendance),
    appliedOperationIds: appliedUpdates.map(update => update.operationId),
    operationIds: updates.map(update => update.operationId),
    previousOperationIds: updates.map(update => update.previousOperationId),
    examId,
    candidateIds: updates.map(update => update.candidateId),
    attendances: updates.map(update => update.attendance),
    outcomes: updates.map(update => update.outcome),
    errorCodes: updates.map(update => update.errorCode),
    conflictingOperationIds: updates.map(update => update.conflictingOperationId),
    recordedBy: context.user.id,
    recordedByName: getActorName(context),
    recordedAts: updates.map(update => update.recordedAt.toISOString()),
    receivedAt: context.clock.now(),
  });
  // A skipped row has an `operationId` that belongs to another exam.
  if (rowCount !== updates.length) {
    throw new ConflictError('operation_id_in_use', "This mark couldn't be saved. Mark it again.");
  }
}
