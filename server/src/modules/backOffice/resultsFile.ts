import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { z } from 'zod';

const CANDIDATE_COLUMNS = ['candidateid', 'email', 'emailaddress'];
const PASSED_COLUMNS = ['passed', 'result'];

/** Also accepts a spreadsheet's "72.0" and "72,00", but not "1,000", which is ambiguous. */
export const scoreSchema = z
  .string()
  .regex(/^\d{1,6}([.,]0{1,2})?$/, 'must be a whole number without separators')
  .transform(text => Number.parseInt(text, 10));

const passedSchema = z.stringbool({
  truthy: ['pass', 'passed', 'yes', 'true', '1'],
  falsy: ['fail', 'failed', 'no', 'false', '0'],
  error: 'must be "pass" or "fail"',
});

const resultFieldsSchema = z.object({
  candidate: z.string('is missing').toLowerCase(),
  score: scoreSchema,
  passMark: scoreSchema.optional(),
  passed: passedSchema.optional(),
});

/** `candidate` is an id or an email address. */
export type ResultRow = z.output<typeof resultFieldsSchema> & { rowNumber: number };

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[^a-z]/g, '');
}

function parseRow(labels: string[], cells: string[], rowNumber: number): ResultRow[] {
  if (cells.slice(labels.length).some(cell => cell !== '')) {
    throw new Error(`Row ${rowNumber} has ${cells.length} cells; the header has ${labels.length}`);
  }
  const findCell = (columnLabels: string[]): string | undefined =>
    columnLabels.map(label => cells[labels.indexOf(label)]).find(Boolean);
  const fields = {
    candidate: findCell(CANDIDATE_COLUMNS),
    score: findCell(['score']),
    passMark: findCell(['passmark']),
    passed: findCell(PASSED_COLUMNS),
  };
  if (fields.score === undefined) {
    return [];
  }

  const result = resultFieldsSchema.safeParse(fields, { reportInput: true });
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `${issue.path.join()} "${String(issue.input ?? '')}" ${issue.message}`,
    );
    throw new Error(`Row ${rowNumber}: ${messages.join('; ')}`);
  }
  return [{ ...result.data, rowNumber }];
}

/** Parses a CSV file with a header. Lines above the header and rows without a score are skipped. */
export function parseResultsFile(content: Buffer): ResultRow[] {
  if (!isUtf8(content)) {
    throw new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const lines = content.toString().split(/\r*\n|\r/);
  const headerIndex = lines.findIndex(
    line =>
      /score/i.test(line) && CANDIDATE_COLUMNS.some(label => normalizeLabel(line).includes(label)),
  );
  const header = Papa.parse<string[]>(lines[headerIndex] ?? '');
  const labels = header.data.flat().map(normalizeLabel);
  if (labels.filter(label => label === 'score').length !== 1) {
    throw new Error(
      'The file needs a header with one "score" column, and "candidate_id" or "email"',
    );
  }

  const { data, errors } = Papa.parse<string[]>(lines.slice(headerIndex + 1).join('\n'), {
    delimiter: header.meta.delimiter,
    transform: cell => cell.trim(),
  });
  const firstRowNumber = headerIndex + 2;
  if (errors[0]) {
    throw new Error(`Row ${firstRowNumber + (errors[0].row ?? 0)}: ${errors[0].message}`);
  }
  return data.flatMap((cells, index) => parseRow(labels, cells, firstRowNumber + index));
}
