import { MAX_LIST_ROWS, TooManyRowsError } from '../listLimits.js';
import { findEmailProblem, findNameProblem } from './fieldProblems.js';
import { findColumns, isHeaderRow, isRepeatedHeaderRow, type ListColumns } from './listHeader.js';
import type { ListRow } from './listRows.js';
import { readRowFields, type CandidateFields } from './rowFields.js';

export interface ListEntry {
  line: number;
  name: string;
  email: string;
  /** Why this entry cannot be invited, in the user's words. */
  problem: string | undefined;
}

type LineFields = CandidateFields & { line: number };

const AMBIGUOUS_NAME_PROBLEM =
  'Which column is the name? Add a first line that labels the columns, such as Name, Group, Email';

/** A Markdown fence, Excel's delimiter hint or a total row. */
const MARKUP_ROW_PATTERN = /^(```|sep=|\W*total\b)/i;

function hasContent({ text }: ListRow): boolean {
  return text.includes('@') || (/\p{Letter}/u.test(text) && !MARKUP_ROW_PATTERN.test(text));
}

/** Removes rows without content, and the title rows above a header. */
function selectContentRows(rows: ListRow[]): ListRow[] {
  const textRows = rows.filter(hasContent);
  const firstRow = textRows.find(row => row.text.includes('@') || isHeaderRow(row));
  return firstRow && isHeaderRow(firstRow) ? textRows.slice(textRows.indexOf(firstRow)) : textRows;
}

function readListFields(rows: ListRow[]): LineFields[] {
  let columns: ListColumns | undefined;
  const listFields: LineFields[] = [];
  for (const [index, row] of selectContentRows(rows).entries()) {
    if (index === 0 ? isHeaderRow(row) : isRepeatedHeaderRow(row)) {
      columns = findColumns(row.cells);
      continue;
    }
    const rowFields = readRowFields(row, columns);
    if (listFields.length + rowFields.length > MAX_LIST_ROWS) {
      throw new TooManyRowsError();
    }
    listFields.push(...rowFields.map(fields => ({ ...fields, line: row.line })));
  }
  return listFields;
}

/**
 * Two unlabelled text columns are a first and a last name, unless the first column mostly has
 * several words. It then holds whole names, and the second column is something else.
 */
function getMaxNamePartCount(listFields: CandidateFields[]): number {
  const pairs = listFields.filter(({ nameParts }) => nameParts.length === 2);
  const wholeNameCount = pairs.filter(({ nameParts }) => nameParts[0]?.includes(' ')).length;
  return wholeNameCount > pairs.length / 2 ? 1 : 2;
}

/** Returns at least one entry for each row that has text and is not a title or header. */
export function parseCandidateList(rows: ListRow[]): ListEntry[] {
  const listFields = readListFields(rows);
  const maxNamePartCount = getMaxNamePartCount(listFields);

  return listFields.map(({ line, nameParts, email, problem: rowProblem }) => {
    const name = nameParts.join(' ');
    const nameProblem =
      nameParts.length > maxNamePartCount ? AMBIGUOUS_NAME_PROBLEM : findNameProblem(name);
    return { line, name, email, problem: rowProblem ?? findEmailProblem(email) ?? nameProblem };
  });
}
