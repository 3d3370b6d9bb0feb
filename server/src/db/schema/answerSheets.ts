import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { candidates } from './candidates.js';
import { createIdColumn, createTimestampColumn } from './columns.js';

export const answerSheetStatus = pgEnum('answer_sheet_status', ['draft', 'submitted', 'marked']);

export const answerSheets = pgTable('answer_sheets', {
  id: createIdColumn(),
  candidateId: uuid()
    .notNull()
    .unique('answer_sheets_candidate_id_unique')
    .references(() => candidates.id),
  status: answerSheetStatus().notNull().default('draft'),
  submittedAt: createTimestampColumn(),
});

export const answerSheetPages = pgTable(
  'answer_sheet_pages',
  {
    id: createIdColumn(),
    answerSheetId: uuid()
      .notNull()
      .references(() => answerSheets.id),
    /** Pages sort by this value, ascending. */
    position: integer().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text().notNull(),
  },
  table => [index().on(table.answerSheetId)],
);
