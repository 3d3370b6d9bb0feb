import { eq, sql } from 'drizzle-orm';
import type { RequestContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { answerSheetPages, answerSheets, candidates } from '../../db/schema/index.js';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { lockCandidate } from '../candidates/candidateAccess.js';
import { getExamAccess } from '../exams/examAccess.js';
import { assertActionAllowed, requireActionWindow } from '../exams/examGuards.js';
import { recordExamEvent } from '../history/examEvents.js';
import { lockSheet } from './answerSheetAccess.js';
import { assertCandidatePresent, assertSheetEditable } from './answerSheetGuards.js';
import { getAnswerSheet, selectAnswerSheets } from './answerSheetQueries.js';
import type { AnswerSheet } from './answerSheetSchemas.js';

function createPagesChangedError(): ConflictError {
  return new ConflictError(
    'pages_changed',
    'The pages of this answer sheet have changed. Check them and try again.',
  );
}

export async function listAnswerSheets(
  context: RequestContext,
  examId: string,
): Promise<AnswerSheet[]> {
  const access = await getExamAccess(context, examId);
  // The list is readable before the start too, so the app can cache it for offline use.
  requireActionWindow('viewAnswerSheets', access);
  return selectAnswerSheets(context.db, eq(candidates.examId, examId));
}

/** Returns the existing sheet when the candidate has one. */
export function createAnswerSheet(
  context: RequestContext,
  candidateId: string,
): Promise<AnswerSheet> {
  return runInTransaction(context.db, async tx => {
    const access = await lockCandidate(tx, context, candidateId);
    assertActionAllowed('editAnswerSheets', access, context.clock.now());
    assertCandidatePresent(access.candidate);

    await tx.insert(answerSheets).values({ candidateId }).onConflictDoNothing();
    return getSingleRow(await selectAnswerSheets(tx, eq(candidates.id, candidateId)));
  });
}

export function reorderPages(
  context: RequestContext,
  sheetId: string,
  pageIds: string[],
): Promise<AnswerSheet> {
  return runInTransaction(context.db, async tx => {
    const access = await lockSheet(tx, context, sheetId);
    assertSheetEditable(access, context.clock.now());
    const { pages } = access.sheet;
    if (pageIds.length !== pages.length || pages.some(page => !pageIds.includes(page.id))) {
      throw createPagesChangedError();
    }

    await tx
      .update(answerSheetPages)
      .set({ position: sql`array_position(${sql.param(pageIds)}::uuid[], ${answerSheetPages.id})` })
      .where(eq(answerSheetPages.answerSheetId, sheetId));
    return getAnswerSheet(tx, sheetId);
  });
}

/** Returns a submitted sheet unchanged, so a retry after a lost response succeeds. */
export function submitAnswerSheet(
  context: RequestContext,
  sheetId: string,
  expectedPageCount?: number,
): Promise<AnswerSheet> {
  return runInTransaction(context.db, async tx => {
    const access = await lockSheet(tx, context, sheetId);
    const { exam, candidate, sheet } = access;
    if (expectedPageCount !== undefined && expectedPageCount !== sheet.pages.length) {
      throw createPagesChangedError();
    }
    if (sheet.status !== 'draft') {
      return sheet;
    }
    assertSheetEditable(access, context.clock.now());
    assertCandidatePresent(candidate);
    if (sheet.pages.length === 0) {
      throw new ValidationError('answer_sheet_empty', 'Add at least one page before you submit.');
    }

    const changes = { status: 'submitted', submittedAt: context.clock.now() } as const;
    await tx.update(answerSheets).set(changes).where(eq(answerSheets.id, sheetId));
    await recordExamEvent(tx, context, {
      examId: exam.id,
      type: 'answer_sheet_submitted',
      subjectName: candidate.name,
    });
    return { ...sheet, ...changes };
  });
}
