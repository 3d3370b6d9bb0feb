import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { definePreparedQueryVariants } from '../../db/preparedQuery.js';
import { candidates, outboxMessages, vouchers } from '../../db/schema/index.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { canViewCandidateDetails, canViewExamDayData } from '../exams/examPolicy.js';
import type { RosterCandidate } from './candidateSchemas.js';
import { getNextReminderAt } from './reminderInterval.js';

const REGISTRATION_COLUMNS = {
  id: candidates.id,
  examId: candidates.examId,
  name: candidates.name,
  registered: candidates.registered,
  registeredAt: candidates.registeredAt,
  invitedAt: candidates.invitedAt,
  lastReminderAt: candidates.lastReminderAt,
  reminderCount: candidates.reminderCount,
  delivery: {
    kind: outboxMessages.kind,
    status: outboxMessages.status,
    failureReason: outboxMessages.failureReason,
  },
};

const DETAIL_COLUMNS = {
  email: candidates.email,
  idDocType: candidates.idDocType,
  idDocLast4: candidates.idDocLast4,
};

const EXAM_DAY_COLUMNS = {
  seatNumber: candidates.seatNumber,
  extraTimeMin: candidates.extraTimeMin,
  voucherId: vouchers.id,
  voucherCode: vouchers.code,
  attendance: candidates.attendance,
  attendanceOperationId: candidates.attendanceOperationId,
};

interface RosterVariant {
  hasDetails: boolean;
  hasExamDayData: boolean;
  isSingleCandidate: boolean;
}

const getRosterQuery = definePreparedQueryVariants(
  'list_roster',
  (db, variant: RosterVariant, statementName) =>
    db
      .select({
        ...REGISTRATION_COLUMNS,
        ...(variant.hasDetails ? DETAIL_COLUMNS : {}),
        ...(variant.hasExamDayData ? EXAM_DAY_COLUMNS : {}),
      })
      .from(candidates)
      .leftJoin(vouchers, eq(vouchers.candidateId, candidates.id))
      .leftJoin(outboxMessages, eq(outboxMessages.candidateId, candidates.id))
      .where(
        and(
          eq(candidates.examId, sql.placeholder('examId')),
          variant.isSingleCandidate ? eq(candidates.id, sql.placeholder('candidateId')) : undefined,
        ),
      )
      .orderBy(candidates.seatNumber)
      .prepare(statementName),
);

/**
 * Lists an exam's candidates by seat, or only `candidateId`. Fields that the viewer may not see are
 * never selected.
 */
export async function listRoster(
  db: Queryable,
  access: ExamAccess,
  candidateId?: string,
): Promise<RosterCandidate[]> {
  const query = getRosterQuery(db, {
    hasDetails: canViewCandidateDetails(access),
    hasExamDayData: canViewExamDayData(access),
    isSingleCandidate: candidateId !== undefined,
  });
  const rows = await query.execute({ examId: access.exam.id, candidateId });
  // Copying each row with a spread would add about a fifth to the time for a long roster.
  return rows.map(row =>
    Object.assign(row, { nextReminderAt: getNextReminderAt(row.lastReminderAt) }),
  );
}
