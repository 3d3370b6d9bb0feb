import { eq, ne, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { answerSheetPages, answerSheets, candidates } from '../../db/schema/index.js';
import type { AnswerSheet, AnswerSheetPage } from './answerSheetSchemas.js';

/** A marked sheet also counts as submitted. */
export const IS_SUBMITTED_SHEET = ne(answerSheets.status, 'draft');

export function buildPageResponse(sheetId: string, pageId: string): AnswerSheetPage {
  const pageUrl = `/answer-sheets/${sheetId}/pages/${pageId}`;
  return { id: pageId, fileUrl: `${pageUrl}/file`, thumbnailUrl: `${pageUrl}/thumbnail` };
}

/** Returns sheets by seat. `condition` can refer to `answerSheets` and `candidates`. */
export async function selectAnswerSheets(db: Queryable, condition: SQL): Promise<AnswerSheet[]> {
  const rows = await db
    .select({ sheet: answerSheets, pageId: answerSheetPages.id })
    .from(answerSheets)
    .innerJoin(candidates, eq(candidates.id, answerSheets.candidateId))
    .leftJoin(answerSheetPages, eq(answerSheetPages.answerSheetId, answerSheets.id))
    .where(condition)
    .orderBy(candidates.seatNumber, answerSheetPages.position);

  const sheetsById = new Map<string, AnswerSheet>();
  for (const row of rows) {
    const sheet: AnswerSheet = sheetsById.get(row.sheet.id) ?? { ...row.sheet, pages: [] };
    sheetsById.set(sheet.id, sheet);
    if (row.pageId) {
      sheet.pages.push(buildPageResponse(sheet.id, row.pageId));
    }
  }
  return [...sheetsById.values()];
}

export async function getAnswerSheet(db: Queryable, sheetId: string): Promise<AnswerSheet> {
  return getSingleRow(await selectAnswerSheets(db, eq(answerSheets.id, sheetId)));
}
