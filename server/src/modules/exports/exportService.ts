import type { RequestContext } from '../../context.js';
import { formatCsv } from '../../utils/csv.js';
import { listRoster } from '../candidates/rosterService.js';
import { getExamAccess, type ExamAccess } from '../exams/examAccess.js';
import { listResults } from '../results/resultService.js';
import { getResultColumns, getRosterColumns, type ExportColumn } from './exportColumns.js';

function formatVisibleColumns<Row>(
  access: ExamAccess,
  columns: ExportColumn<Row>[],
  rows: Row[],
): string {
  const visibleColumns = columns.filter(column => column.canView?.(access) ?? true);
  return formatCsv(
    visibleColumns.map(column => column.header),
    rows.map(row => visibleColumns.map(column => column.getCell(row))),
  );
}

export async function exportRoster(context: RequestContext, examId: string): Promise<string> {
  const access = await getExamAccess(context, examId);
  const roster = await listRoster(context.db, access);
  return formatVisibleColumns(access, getRosterColumns(access.center.timezone), roster);
}

export async function exportResults(context: RequestContext, examId: string): Promise<string> {
  const access = await getExamAccess(context, examId);
  const results = await listResults(context, access);
  const resultsByCandidateId = new Map(results.map(result => [result.candidateId, result]));
  const rows = (await listRoster(context.db, access)).flatMap(candidate => {
    const result = resultsByCandidateId.get(candidate.id);
    return result ? [{ ...candidate, result }] : [];
  });
  return formatVisibleColumns(access, getResultColumns(access.center.timezone), rows);
}
