import type { CsvCell } from '../../utils/csv.js';
import { formatClockTime, getLocalDate } from '../../utils/time.js';
import type { RosterCandidate } from '../candidates/candidateSchemas.js';
import { formatIdDocument } from '../candidates/idDocument.js';
import type { ExamAccess } from '../exams/examAccess.js';
import { canViewCandidateDetails, canViewExamDayData } from '../exams/examPolicy.js';
import type { CandidateResult } from '../results/resultSchemas.js';

export interface ExportColumn<Row> {
  header: string;
  getCell(row: Row): CsvCell;
  /** Without it, every viewer gets the column. */
  canView?(access: ExamAccess): boolean;
}

export type ResultExportRow = RosterCandidate & { result: CandidateResult };

const ATTENDANCE_LABELS = { present: 'Present', absent: 'Absent', unknown: 'Not marked' };
const RESULT_KIND_LABELS = { official: 'Official', preliminary: 'Preliminary' };

const IDENTITY_COLUMNS: ExportColumn<RosterCandidate>[] = [
  { header: 'Seat', getCell: row => row.seatNumber, canView: canViewExamDayData },
  { header: 'Name', getCell: row => row.name },
  { header: 'Email', getCell: row => row.email, canView: canViewCandidateDetails },
];

/** Cells have the form "2027-06-15 09:00", which spreadsheets parse in every locale. */
function createTimeColumn<Row>(
  label: string,
  timeZone: string,
  getInstant: (row: Row) => Date | null,
): ExportColumn<Row> {
  return {
    header: `${label} (${timeZone})`,
    getCell(row) {
      const instant = getInstant(row);
      return instant && `${getLocalDate(instant, timeZone)} ${formatClockTime(instant, timeZone)}`;
    },
  };
}

export function getRosterColumns(timeZone: string): ExportColumn<RosterCandidate>[] {
  return [
    ...IDENTITY_COLUMNS,
    // In a cell of its own, a spreadsheet would convert "0042" to the number 42.
    { header: 'ID document', getCell: formatIdDocument, canView: canViewCandidateDetails },
    { header: 'Registered', getCell: row => (row.registered ? 'Yes' : 'No') },
    createTimeColumn('Registered at', timeZone, row => row.registeredAt),
    { header: 'Extra time (min)', getCell: row => row.extraTimeMin, canView: canViewExamDayData },
    { header: 'Voucher', getCell: row => row.voucherCode, canView: canViewExamDayData },
    {
      header: 'Attendance',
      getCell: row => row.attendance && ATTENDANCE_LABELS[row.attendance],
      canView: canViewExamDayData,
    },
  ];
}

export function getResultColumns(timeZone: string): ExportColumn<ResultExportRow>[] {
  return [
    ...IDENTITY_COLUMNS,
    { header: 'Score', getCell: row => row.result.score },
    { header: 'Pass mark', getCell: row => row.result.passMark },
    { header: 'Result', getCell: row => (row.result.passed ? 'Pass' : 'Fail') },
    { header: 'Status', getCell: row => RESULT_KIND_LABELS[row.result.kind] },
    createTimeColumn('Published at', timeZone, row => row.result.publishedAt),
  ];
}
