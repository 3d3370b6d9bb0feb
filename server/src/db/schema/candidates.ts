import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns.js';
import { exams } from './exams.js';

export const attendanceStatus = pgEnum('attendance_status', ['unknown', 'present', 'absent']);
export const idDocumentType = pgEnum('id_document_type', [
  'passport',
  'id_card',
  'driving_license',
  'other',
]);

/** A migration adds the deferrable unique constraint on `exam_id` and `seat_number`. */
export const candidates = pgTable(
  'candidates',
  {
    id: createIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    email: text().notNull(),
    /** 12 base32 characters, without separators. */
    registrationCode: text().notNull().unique('candidates_registration_code_unique'),
    seatNumber: integer().notNull(),
    extraTimeMin: integer().notNull().default(0),
    idDocType: idDocumentType(),
    idDocLast4: text('id_doc_last4'),
    registered: boolean().notNull().default(false),
    registeredAt: createTimestampColumn(),
    attendance: attendanceStatus().notNull().default('unknown'),
    /** The attendance update that set the current value. */
    attendanceOperationId: uuid(),
    /** The voucher that the closeout released. An attendance correction can take it back. */
    releasedVoucherId: uuid(),
    invitedAt: createTimestampColumn(),
    lastReminderAt: createTimestampColumn(),
    reminderCount: integer().notNull().default(0),
  },
  table => [
    uniqueIndex('candidates_email_unique').on(table.examId, table.email),
    index().on(table.examId, table.registered),
    check('candidates_id_doc_last4_length', sql`char_length(${table.idDocLast4}) = 4`),
  ],
);

export const resultKind = pgEnum('result_kind', ['preliminary', 'official']);

export const results = pgTable(
  'results',
  {
    id: createIdColumn(),
    candidateId: uuid()
      .notNull()
      .references(() => candidates.id, { onDelete: 'cascade' }),
    kind: resultKind().notNull(),
    score: integer().notNull(),
    passMark: integer().notNull(),
    passed: boolean().notNull(),
    publishedAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [
    uniqueIndex().on(table.candidateId, table.kind),
    check('results_scores_not_negative', sql`${table.score} >= 0 and ${table.passMark} >= 0`),
  ],
);

export type Candidate = typeof candidates.$inferSelect;
