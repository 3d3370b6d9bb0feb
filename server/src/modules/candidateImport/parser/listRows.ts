import Papa from 'papaparse';
import { ValidationError } from '../../../http/errors.js';
import { formatCount } from '../../../utils/text.js';
import { MAX_LIST_ROWS, TooManyRowsError } from '../listLimits.js';

export interface ListRow {
  /** The 1-based line of the text, or row of the sheet, on which this row starts. */
  line: number;
  cells: string[];
  /** The cells with their delimiters. */
  text: string;
}

/** In order of preference. A comma is last because names contain it. */
const DELIMITERS = ['\t', ';', '|', ','];
/** Bounds the parsing time, and leaves room for blank lines and multi-line cells. */
const MAX_LINE_COUNT = 5 * MAX_LIST_ROWS;
/** Bounds the parsing time of very wide rows. Empty cells do not count. */
const MAX_WORD_COUNT = 25 * MAX_LIST_ROWS;
const DELIMITER_SAMPLE_LENGTH = 20_000;

// The zero-width joiners are kept: Persian and Indic names are spelled with them.
const INVISIBLE_PATTERN = /(?!\p{Join_Control})\p{Format}/gu;
const FULL_WIDTH_ASCII_PATTERN = /[\uFF01-\uFF5E]/g;
/** Outlook repeats a linked address in plain text. */
const MAILTO_SUFFIX_PATTERN = /(@[\w.-]+) ?<mailto:[^\s<>]*>/g;
const ADDRESS_CELL_PATTERN = /^[^\s,;|@]+@[^\s,;|@]+$/;

function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_ASCII_PATTERN, character => character.normalize('NFKC'))
    .replace(MAILTO_SUFFIX_PATTERN, '$1')
    .normalize('NFC');
}

export function normalizeCell(cell: string): string {
  return cell === '' ? cell : normalizeText(cell).replace(/\s+/g, ' ').trim();
}

function parseLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length === 0 ? data.flat() : line.split(delimiter);
}

/** Text with malformed quotes is parsed line by line, so a stray quote hides no later line. */
function parseRecords(text: string, delimiter: string): string[][] {
  // Papa Parse recognizes an opening quote only directly after the delimiter.
  const csv = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter, newline: '\n' });
  return errors.length === 0 ? data : csv.split('\n').map(line => parseLine(line, delimiter));
}

/** Selects the delimiter that puts the most email addresses in cells of their own. */
function detectDelimiter(text: string): string {
  const delimiters = DELIMITERS.filter(delimiter => text.includes(delimiter));
  const addressCounts = delimiters.map(delimiter => {
    const cells = parseRecords(text, delimiter).flat();
    return cells.filter(cell => ADDRESS_CELL_PATTERN.test(cell.trim())).length;
  });
  return delimiters[addressCounts.indexOf(Math.max(...addressCounts))] ?? ',';
}

function assertWordCount(text: string): void {
  if (text.split(/[\s;|,<]+/, MAX_WORD_COUNT + 1).length > MAX_WORD_COUNT) {
    throw new ValidationError(
      'too_many_words',
      `This list is too large. The limit is ${formatCount(MAX_WORD_COUNT, 'word')}. Keep only the name and email columns.`,
    );
  }
}

export function splitTextIntoRows(rawText: string): ListRow[] {
  const lines = normalizeText(rawText).split(
    /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/,
    MAX_LINE_COUNT + 1,
  );
  if (lines.length > MAX_LINE_COUNT) {
    throw new TooManyRowsError();
  }
  const text = lines.join('\n');
  assertWordCount(text);
  const delimiter = detectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));

  const rows: ListRow[] = [];
  let line = 1;
  for (const record of parseRecords(text, delimiter)) {
    const rowText = record.join(delimiter);
    rows.push({ line, cells: record.map(normalizeCell), text: rowText });
    line += rowText.split('\n').length;
  }
  return rows;
}
