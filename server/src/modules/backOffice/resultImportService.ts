import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import { runInTransaction, type Transaction } from '../../db/client.js';
import { answerSheets, candidates, exams, results, type Candidate } from '../../db/schema/index.js';
import { listCandidateRows } from '../candidates/candidateQueries.js';
import { lockExamInStatus } from './examLock.js';
import type { ResultRow } from './resultsFile.js';

const EXAM_STATUSES_BY_KIND = {
  preliminary: ['started', 'closed_out'],
  official: ['closed_out', 'completed'],
} as const;

interface ResultImport {
  examId: string;
  kind: keyof typeof EXAM_STATUSES_BY_KIND;
  rows: ResultRow[];
  /** Applies to rows without a pass mark of their own. */
  passMark?: number;
}

interface ImportSummary {
  importedCount: number;
  /** The number of present candidates who still have no result of this kind. */
  missingCount: number;
  isCompleted: boolean;
}

type CandidateScore = Pick<
  typeof results.$inferInsert,
  'candidateId' | 'score' | 'passMark' | 'passed'
>;

function matchCandidates(resultImport: ResultImport, roster: Candidate[]): CandidateScore[] {
  const rowNumbersById = new Map<string, number>();

  return resultImport.rows.map(({ rowNumber, score, passMark = resultImport.passMark, ...row }) => {
    const candidate = roster.find(
      ({ id, email }) => id === row.candidate || email === row.candidate,
    );
    if (!candidate) {
      throw new Error(`Row ${rowNumber}: ${row.candidate} is not a candidate of this exam`);
    }
    if (candidate.attendance !== 'present') {
      throw new Error(`Row ${rowNumber}: ${row.candidate} has a score but is not marked present`);
    }
    if (rowNumbersById.has(candidate.id)) {
      throw new Error(
        `Row ${rowNumber}: ${row.candidate} is also in row ${rowNumbersById.get(candidate.id)}`,
      );
    }
    if (passMark === undefined) {
      throw new Error(`Row ${rowNumber} has no pass_mark. Add that column, or use --pass-mark.`);
    }
    rowNumbersById.set(candidate.id, rowNumber);
    return { candidateId: candidate.id, score, passMark, passed: row.passed ?? score >= passMark };
  });
}

function countMissingResults(tx: Transaction, { examId, kind }: ResultImport): Promise<number> {
  const candidateResult = tx
    .select()
    .from(results)
    .where(and(eq(results.candidateId, candidates.id), eq(results.kind, kind)));
  return tx.$count(
    candidates,
    and(
      eq(candidates.examId, examId),
      eq(candidates.attendance, 'present'),
      notExists(candidateResult),
    ),
  );
}

async function saveScores(
  tx: Transaction,
  scores: CandidateScore[],
  kind: ResultImport['kind'],
  publishedAt: Date,
): Promise<void> {
  await tx
    .insert(results)
    .values(scores.map(score => ({ ...score, kind, publishedAt })))
    .onConflictDoUpdate({
      target: [results.candidateId, results.kind],
      set: {
        score: sql`excluded.score`,
        passMark: sql`excluded.pass_mark`,
        passed: sql`excluded.passed`,
        publishedAt,
      },
    });
  const candidateIds = scores.map(score => score.candidateId);
  await tx
    .update(answerSheets)
    .set({ status: 'marked' })
    .where(
      and(inArray(answerSheets.candidateId, candidateIds), eq(answerSheets.status, 'submitted')),
    );
}

/** Imports every row or none. A repeated import replaces a candidate's result of the same kind. */
export async function importResults(
  { db, clock }: Dependencies,
  resultImport: ResultImport,
): Promise<ImportSummary> {
  const { examId, kind, rows } = resultImport;
  return runInTransaction(db, async tx => {
    await lockExamInStatus(tx, examId, EXAM_STATUSES_BY_KIND[kind], clock.now());
    const roster = await listCandidateRows(tx, examId);
    if (rows.length > 0) {
      await saveScores(tx, matchCandidates(resultImport, roster), kind, clock.now());
    } else if (roster.some(candidate => candidate.attendance === 'present')) {
      throw new Error('The file has no row with a score');
    }

    const missingCount = await countMissingResults(tx, resultImport);
    const isCompleted = kind === 'official' && missingCount === 0;
    if (isCompleted) {
      await tx.update(exams).set({ status: 'completed' }).where(eq(exams.id, examId));
    }
    return { importedCount: rows.length, missingCount, isCompleted };
  });
}
