import { findBoundaryProblem } from './addressBoundary.js';
import type { ListColumns } from './listHeader.js';
import { normalizeCell, type ListRow } from './listRows.js';

/** What a row states about one candidate. */
export interface CandidateFields {
  /** More than one part means that the name was taken from several unlabelled columns. */
  nameParts: string[];
  email: string;
  problem?: string;
}

const ADDRESS_BOUNDARY_PATTERN = /[\s<>()[\],;|:]+/;
const NAMED_RECIPIENT_PATTERN = /[^\s,;|] ?<[^<>]*@/;
const ANGLE_ADDRESS_PATTERN = /^([^<>]*)<([^<>]*)>$/;
/** Examples: "1. ", "2) ", "• ". */
const LIST_MARKER_PATTERN = /^(\d+[.)] ?|(\d+|[-–*•·]) )/;
const INLINE_LABEL_PATTERN = /(^| )(name|e-?mail): ?/gi;
const TRAILING_PHONE_PATTERN = / [+(]?\d[\d ()-]{6,20}$/;
/** A row number, phone number or date, or an identifier such as "C-1042". */
const NUMBER_CELL_PATTERN = /^([\d\s#+().:/-]*|[A-Z]{1,4}-?\d{3,})$/;
const DOMAIN_SUFFIX_PATTERN = /\w\.[a-z]{2,}$/;
const NAME_EDGE_PATTERN = /^[\s,;:|–—>)\]-]{1,8}|[\s,;:|–—<([/=-]{1,8}$/g;
const ADDRESS_EDGE_PATTERN = /^[\s<(["'“‘]{1,8}|[\s>)\]"'”’.,;]{1,8}$/g;

function cleanName(text: string): string {
  return text
    .replace(NAME_EDGE_PATTERN, '')
    .replace(/^["“]([^"”]*)["”]?$|^['‘](.*)['’]$/, '$1$2')
    .trim();
}

function cleanAddress(text: string): string {
  const address = ANGLE_ADDRESS_PATTERN.exec(text)?.[2] ?? text;
  return address
    .toLowerCase()
    .replace(ADDRESS_EDGE_PATTERN, '')
    .replace(/^mailto:/, '');
}

function selectNameParts(cells: string[]): string[] {
  return cells
    .map(cleanName)
    .filter(cell => !NUMBER_CELL_PATTERN.test(cell))
    .map(cell => cell.replace(LIST_MARKER_PATTERN, '').replace(TRAILING_PHONE_PATTERN, ''))
    .map(cleanName);
}

/** Splits text without delimiters, such as "Ana Ruiz <ana@example.com>", around its address. */
function splitAroundAddress(text: string): string[] {
  const [, name, angleAddress] = ANGLE_ADDRESS_PATTERN.exec(text) ?? [];
  if (name !== undefined && angleAddress !== undefined) {
    return [name, angleAddress];
  }
  const plainText = text.replace(/mailto:/gi, '');
  const address = plainText.split(ADDRESS_BOUNDARY_PATTERN).find(word => word.includes('@'));
  if (!address) {
    return [text];
  }
  const offset = plainText.indexOf(address);
  return [plainText.slice(0, offset), address, plainText.slice(offset + address.length)];
}

/** The name precedes the address. It follows the address only when no text precedes it. */
function readUnlabelledCells(cells: string[]): CandidateFields {
  const emailCell =
    cells.find(cell => cell.includes('@')) ??
    cells.findLast(cell => DOMAIN_SUFFIX_PATTERN.test(cell));
  if (emailCell === undefined) {
    return { nameParts: selectNameParts(cells), email: '' };
  }
  const emailIndex = cells.indexOf(emailCell);
  const precedingParts = selectNameParts(cells.slice(0, emailIndex));
  const followingParts = selectNameParts(cells.slice(emailIndex + 1));
  return {
    nameParts: precedingParts.length > 0 ? precedingParts : followingParts,
    email: cleanAddress(emailCell),
  };
}

function readSingleCandidate(cells: string[]): CandidateFields {
  const textCells = cells
    .map(cell => cell.replace(INLINE_LABEL_PATTERN, '$1'))
    .filter(cell => !NUMBER_CELL_PATTERN.test(cell));
  const fields = readUnlabelledCells(
    textCells.flatMap(cell =>
      textCells.length === 1 || NAMED_RECIPIENT_PATTERN.test(cell)
        ? splitAroundAddress(cell)
        : cell,
    ),
  );
  const words = cells.flatMap(cell => cell.split(ADDRESS_BOUNDARY_PATTERN));
  const addresses = new Set(words.filter(word => word.includes('@')).map(cleanAddress));
  if (addresses.size > 1) {
    return {
      ...fields,
      problem: 'This line has several email addresses. Put one candidate on each line',
    };
  }
  return textCells.length === 1
    ? { ...fields, problem: findBoundaryProblem(textCells.join('')) }
    : fields;
}

/** Reads a mail client's "To" field. A comma separates recipients only after an address. */
function readRecipientList(text: string): CandidateFields[] {
  return text
    .replace(/^(To|Cc|Bcc):/, '')
    .replace(/(>|@[^\s,@]+) ?,/g, '$1;')
    .split(';')
    .filter(recipient => !NUMBER_CELL_PATTERN.test(recipient))
    .map(recipient => readSingleCandidate(recipient.split('\t').map(normalizeCell)));
}

function readLabelledCells(cells: string[], columns: ListColumns): CandidateFields {
  const nameCells = columns.nameIndexes.map(index => cleanName(cells[index] ?? ''));
  const hasExtraCells = cells.slice(columns.columnCount).some(Boolean);
  return {
    nameParts: [nameCells.filter(Boolean).join(' ')],
    email: cleanAddress(cells[columns.emailIndex] ?? ''),
    problem: hasExtraCells ? 'This line has more columns than the header' : undefined,
  };
}

/** `columns` comes from the nearest header above `row`, if there is one. */
export function readRowFields(
  { cells, text }: ListRow,
  columns: ListColumns | undefined,
): CandidateFields[] {
  if (columns && cells.filter(Boolean).length > 1) {
    return [readLabelledCells(cells, columns)];
  }
  if (cells.some(cell => NAMED_RECIPIENT_PATTERN.test(cell))) {
    return readRecipientList(text);
  }
  if (cells.length > 1) {
    return [readSingleCandidate(cells)];
  }
  // A typed line can have another delimiter than the rest of its list.
  const delimiter = /[\t;|]/.exec(text)?.[0] ?? ',';
  return [readSingleCandidate(text.split(delimiter).map(normalizeCell))];
}
