import { count, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { RequestContext } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { getSingleRow } from '../../db/rows.js';
import {
  answerSheets,
  candidates,
  exams,
  incidentNotes,
  materials,
  rooms,
  users,
  venues,
} from '../../db/schema/index.js';
import { countWhere } from '../../db/expressions.js';
import { IS_SUBMITTED_SHEET } from '../answerSheets/answerSheetQueries.js';
import { getExamAccess } from './examAccess.js';
import { selectNeedsProctor } from './examColumns.js';
import { canViewExamDayData, getActionWindows } from './examPolicy.js';
import type { ExamDetail } from './examSchemas.js';

const EXAM_ID = sql.placeholder('examId');
const proctors = alias(users, 'proctors');
const trainers = alias(users, 'trainers');

const getRelationsQuery = definePreparedQuery(db =>
  db
    .select({
      room: rooms,
      venue: venues,
      proctorName: proctors.displayName,
      trainerName: trainers.displayName,
      needsProctor: selectNeedsProctor(db),
      materialCount: db.$count(materials, eq(materials.examId, exams.id)),
      incidentNoteCount: db.$count(incidentNotes, eq(incidentNotes.examId, exams.id)),
    })
    .from(exams)
    .innerJoin(rooms, eq(rooms.id, exams.roomId))
    .innerJoin(venues, eq(venues.id, rooms.venueId))
    .leftJoin(proctors, eq(proctors.id, exams.proctorId))
    .leftJoin(trainers, eq(trainers.id, exams.trainerId))
    .where(eq(exams.id, EXAM_ID))
    .prepare('get_exam_relations'),
);

const getCandidateCountsQuery = definePreparedQuery(db =>
  db
    .select({
      candidateCount: count(),
      registeredCount: countWhere(eq(candidates.registered, true)),
      presentCount: countWhere(eq(candidates.attendance, 'present')),
      absentCount: countWhere(eq(candidates.attendance, 'absent')),
      submittedSheetCount: countWhere(IS_SUBMITTED_SHEET),
      maxExtraTimeMin: sql<number>`coalesce(max(${candidates.extraTimeMin}) filter (where ${candidates.attendance} <> 'absent'), 0)`,
    })
    .from(candidates)
    .leftJoin(answerSheets, eq(answerSheets.candidateId, candidates.id))
    .where(eq(candidates.examId, EXAM_ID))
    .prepare('count_exam_candidates'),
);

export async function getExamDetail(context: RequestContext, examId: string): Promise<ExamDetail> {
  const access = await getExamAccess(context, examId);
  const { materialCount, incidentNoteCount, ...relations } = getSingleRow(
    await getRelationsQuery(context.db).execute({ examId }),
  );
  const { candidateCount, registeredCount, ...examDayCounts } = getSingleRow(
    await getCandidateCountsQuery(context.db).execute({ examId }),
  );

  return {
    ...access.exam,
    ...relations,
    product: access.product,
    timezone: access.center.timezone,
    needsProctor: access.role === 'manager' && relations.needsProctor,
    candidateCount,
    registeredCount,
    examDay: canViewExamDayData(access)
      ? { ...examDayCounts, materialCount, incidentNoteCount }
      : undefined,
    actionWindows: getActionWindows(access),
  };
}
