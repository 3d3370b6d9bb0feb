import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { attendanceStatus } from './candidates.js';
import { createIdColumn, createTimestampColumn } from './columns.js';

export const attendanceOutcome = pgEnum('attendance_outcome', [
  'applied',
  'unchanged',
  'conflict',
  'refused',
]);
export const attendanceErrorCode = pgEnum('attendance_error_code', [
  'exam_closed_out',
  'answer_sheet_submitted',
  'candidate_not_found',
]);

/** An append-only audit log. It has no foreign keys, because its rows outlive what they name. */
export const attendanceUpdates = pgTable(
  'attendance_updates',
  {
    operationId: createIdColumn(),
    previousOperationId: uuid(),
    examId: uuid().notNull(),
    candidateId: uuid().notNull(),
    attendance: attendanceStatus().notNull(),
    outcome: attendanceOutcome().notNull(),
    /** Set when `outcome` is `refused`. */
    errorCode: attendanceErrorCode(),
    /** Set when `outcome` is `conflict`: the update that had marked the candidate present. */
    conflictingOperationId: uuid(),
    /** `recordedBy` and `recordedByName` are null for a back-office correction. */
    recordedBy: uuid(),
    recordedByName: text(),
    recordedAt: createTimestampColumn().notNull(),
    receivedAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.examId),
    index('attendance_updates_after_closeout_index')
      .on(table.candidateId)
      .where(sql`${table.errorCode} = 'exam_closed_out' or ${table.recordedBy} is null`),
  ],
);

export type AttendanceRecord = typeof attendanceUpdates.$inferSelect;
export type AttendanceErrorCode = (typeof attendanceErrorCode.enumValues)[number];
