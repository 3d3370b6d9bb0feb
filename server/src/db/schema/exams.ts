import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { rooms, testCenters } from './centers.js';
import { createIdColumn, createTimestampColumn } from './columns.js';

export const examProducts = pgTable(
  'exam_products',
  {
    id: createIdColumn(),
    code: text().notNull().unique(),
    title: text().notNull(),
    durationMin: integer().notNull(),
    paperBased: boolean().notNull().default(true),
    allowTrainerResults: boolean().notNull().default(true),
  },
  table => [check('exam_products_duration_positive', sql`${table.durationMin} > 0`)],
);

export const examStatus = pgEnum('exam_status', [
  'pending_approval',
  'approved',
  'rejected',
  'started',
  'closed_out',
  'completed',
  'cancelled',
]);

/** A migration adds the room overlap constraint and the status transition trigger. */
export const exams = pgTable(
  'exams',
  {
    id: createIdColumn(),
    centerId: uuid()
      .notNull()
      .references(() => testCenters.id),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    productId: uuid()
      .notNull()
      .references(() => examProducts.id),
    /** Null only after the proctor has deleted their account. */
    proctorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    trainerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    startAt: createTimestampColumn().notNull(),
    durationMin: integer().notNull(),
    // `timestamptz + interval` is not immutable, so the addition is done on UTC timestamps.
    endAt: createTimestampColumn()
      .notNull()
      .generatedAlwaysAs(
        sql`((start_at at time zone 'UTC') + make_interval(mins => duration_min)) at time zone 'UTC'`,
      ),
    registrationDeadline: createTimestampColumn().notNull(),
    status: examStatus().notNull().default('pending_approval'),
    /** The last `status` whose back-office consequences have been applied. */
    processedStatus: examStatus().notNull().default('pending_approval'),
    rejectionReason: text(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    index().on(table.centerId, table.startAt, table.id),
    index().on(table.centerId, table.status, table.startAt, table.id),
    index().on(table.centerId, table.proctorId, table.status),
    index().on(table.roomId, table.startAt, table.status),
    index().on(table.proctorId, table.startAt),
    index().on(table.trainerId, table.startAt),
    index().on(table.createdBy),
    index('exams_open_index')
      .on(table.centerId, table.productId, table.startAt, table.id)
      .where(sql`${table.status} in ('pending_approval', 'approved', 'started')`),
    index('exams_due_index')
      .on(table.startAt)
      .where(sql`${table.status} = 'approved'`),
    index('exams_unprocessed_index')
      .on(table.id)
      .where(sql`${table.status} <> ${table.processedStatus}`),
    check('exams_duration_positive', sql`${table.durationMin} > 0`),
  ],
);

export const examEventType = pgEnum('exam_event_type', [
  'booked',
  'rescheduled',
  'deadline_changed',
  'proctor_changed',
  'trainer_changed',
  'approved',
  'rejected',
  'cancelled',
  'candidates_invited',
  'reminders_sent',
  'candidate_registered',
  'candidate_corrected',
  'candidate_removed',
  'seat_changed',
  'extra_time_changed',
  'vouchers_assigned',
  'voucher_unassigned',
  'answer_sheet_submitted',
  'incident_noted',
  'closed_out',
  'addendum_submitted',
  'completed',
]);

export const examEvents = pgTable(
  'exam_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    examId: uuid()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    type: examEventType().notNull(),
    /** Null for the back office. */
    actorName: text(),
    /** The candidate or staff member whom the event concerns. */
    subjectName: text(),
    /** The number of candidates or vouchers in a batch. */
    itemCount: integer(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.examId, table.createdAt)],
);

export const materials = pgTable(
  'materials',
  {
    id: createIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    /** The file's key in the file store. */
    fileUrl: text().notNull(),
    mime: text().notNull().default('application/pdf'),
    sizeBytes: integer(),
    availableAt: createTimestampColumn(),
  },
  table => [index().on(table.examId)],
);

export type ExamProduct = typeof examProducts.$inferSelect;
export type Exam = typeof exams.$inferSelect;
export type ExamStatus = Exam['status'];
