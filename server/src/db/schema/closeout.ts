import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { createIdColumn, createTimestampColumn } from './columns.js';
import { exams } from './exams.js';

export const closeoutReports = pgTable(
  'closeout_reports',
  {
    id: createIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    operationId: uuid().notNull().defaultRandom().unique('closeout_reports_operation_id_unique'),
    actualStart: createTimestampColumn().notNull(),
    actualEnd: createTimestampColumn().notNull(),
    irregularities: text().notNull().default(''),
    incident: boolean().notNull().default(false),
    incidentNotes: text().notNull().default(''),
    /** True when another report had already closed the exam. */
    isAddendum: boolean().notNull().default(false),
    submittedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    submittedByName: text().notNull(),
    submittedAt: createTimestampColumn().notNull(),
  },
  table => [
    index().on(table.examId),
    index().on(table.submittedBy),
    uniqueIndex('closeout_reports_first_unique')
      .on(table.examId)
      .where(sql`not ${table.isAddendum}`),
    check('closeout_reports_end_after_start', sql`${table.actualEnd} > ${table.actualStart}`),
  ],
);

export const incidentNotes = pgTable(
  'incident_notes',
  {
    operationId: createIdColumn(),
    examId: uuid()
      .notNull()
      .references(() => exams.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    /** True when the note arrived after the closeout. */
    isAddendum: boolean().notNull().default(false),
    recordedByName: text().notNull(),
    recordedAt: createTimestampColumn().notNull(),
  },
  table => [index().on(table.examId)],
);
