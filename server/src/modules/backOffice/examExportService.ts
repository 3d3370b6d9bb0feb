import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { and, eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../context.js';
import type { Queryable } from '../../db/client.js';
import {
  answerSheetPages,
  answerSheets,
  candidates,
  closeoutReports,
  exams,
  incidentNotes,
} from '../../db/schema/index.js';
import { formatCsv } from '../../utils/csv.js';
import { IS_SUBMITTED_SHEET } from '../answerSheets/answerSheetQueries.js';
import { listCandidateRows } from '../candidates/candidateQueries.js';

/** The empty `score` column makes the file a template for the results import. */
async function formatAttendanceCsv(db: Queryable, examId: string): Promise<string> {
  const roster = await listCandidateRows(db, examId);
  return formatCsv(
    ['candidate_id', 'seat_number', 'name', 'email', 'extra_time_min', 'attendance', 'score'],
    roster.map(row => [
      row.id,
      row.seatNumber,
      row.name,
      row.email,
      row.extraTimeMin,
      row.attendance,
      null,
    ]),
  );
}

async function formatCloseoutJson(db: Queryable, examId: string): Promise<string> {
  const closeout = {
    reports: await db
      .select()
      .from(closeoutReports)
      .where(eq(closeoutReports.examId, examId))
      .orderBy(closeoutReports.isAddendum, closeoutReports.submittedAt),
    incidentNotes: await db
      .select()
      .from(incidentNotes)
      .where(eq(incidentNotes.examId, examId))
      .orderBy(incidentNotes.recordedAt),
  };
  return `${JSON.stringify(closeout, null, 2)}\n`;
}

async function exportSubmittedPages(
  { db, fileStore }: Dependencies,
  examId: string,
  pagesDirectory: string,
): Promise<number> {
  const pages = await db
    .select({
      fileKey: answerSheetPages.fileKey,
      seatNumber: candidates.seatNumber,
      pageNumber: sql<string>`row_number() over (partition by ${answerSheets.id} order by ${answerSheetPages.position})`,
    })
    .from(answerSheetPages)
    .innerJoin(answerSheets, eq(answerSheets.id, answerSheetPages.answerSheetId))
    .innerJoin(candidates, eq(candidates.id, answerSheets.candidateId))
    .where(and(eq(candidates.examId, examId), IS_SUBMITTED_SHEET));

  for (const { fileKey, seatNumber, pageNumber } of pages) {
    const file = await fileStore.openFile(fileKey);
    if (!file) {
      throw new Error(`The file store has no file with the key ${fileKey}`);
    }
    const fileName = `seat-${String(seatNumber).padStart(3, '0')}-page-${pageNumber.padStart(2, '0')}.jpg`;
    await writeFile(path.join(pagesDirectory, fileName), file.content);
  }
  return pages.length;
}

/** Returns the number of exported pages. */
export async function exportExam(
  dependencies: Dependencies,
  examId: string,
  outputDirectory: string,
): Promise<number> {
  const { db } = dependencies;
  if ((await db.$count(exams, eq(exams.id, examId))) === 0) {
    throw new Error(`No exam has the id ${examId}`);
  }
  const pagesDirectory = path.join(outputDirectory, 'pages');
  await mkdir(pagesDirectory, { recursive: true });
  // `wx` refuses to overwrite an earlier export, in which scores may have been entered.
  await writeFile(
    path.join(outputDirectory, 'attendance.csv'),
    await formatAttendanceCsv(db, examId),
    { flag: 'wx' },
  );
  await writeFile(
    path.join(outputDirectory, 'closeout.json'),
    await formatCloseoutJson(db, examId),
  );
  return exportSubmittedPages(dependencies, examId, pagesDirectory);
}
