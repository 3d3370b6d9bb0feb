import type { ListRow } from './listRows.js';

export interface ListColumns {
  /** The columns that make up the name, in reading order. */
  nameIndexes: number[];
  emailIndex: number;
  columnCount: number;
}

const MAX_HEADER_LENGTH = 20_000;
const MAX_UNDELIMITED_WORD_COUNT = 5;
const PERSON_PATTERN = /^(candidate|student|learner|participant|attendee|delegate|employee)s?/;

const LABEL_PATTERNS = {
  email:
    /^(work|contact|primary|personal|adresse)?(e?mail|courriel|correo)(s|address|adresse|id|electronico)?$/,
  fullName: /^(fullname|displayname|nomcomplet|nombrecompleto)$/,
  firstName: /^((first|given)$|firstname|givenname|forename|vorname|prenom)/,
  middleName: /^(middle|middlenames?)$/,
  lastName: /^((last|family)$|lastname|surname|familyname|nachname|nomdefamille|apellido)/,
  name: /^(names?|nom|nombre)$/,
};

/** Example: "E-mail address (required)" becomes "emailaddress". */
function normalizeLabel(cell: string): string {
  return cell
    .toLowerCase()
    .normalize('NFD')
    .replace(/\([^()]*\)|\P{Letter}/gu, '');
}

function getLabels(cells: string[]): string[] {
  return cells.map(normalizeLabel).map(label => label.replace(PERSON_PATTERN, '') || label);
}

function findLabelIndex(labels: string[], pattern: RegExp): number | undefined {
  const index = labels.findIndex(label => pattern.test(label));
  return index === -1 ? undefined : index;
}

/** Beside a first or last name column, a plain "Name" column holds the other part. */
function findNameIndexes(labels: string[]): number[] {
  const fullNameIndex = findLabelIndex(labels, LABEL_PATTERNS.fullName);
  if (fullNameIndex !== undefined) {
    return [fullNameIndex];
  }
  const nameIndex = findLabelIndex(labels, LABEL_PATTERNS.name);
  const indexes = new Set([
    findLabelIndex(labels, LABEL_PATTERNS.firstName) ?? nameIndex,
    findLabelIndex(labels, LABEL_PATTERNS.middleName),
    findLabelIndex(labels, LABEL_PATTERNS.lastName) ?? nameIndex,
  ]);
  return [...indexes].filter(index => index !== undefined);
}

/** Returns undefined unless `cells` label both a name and an email column. */
export function findColumns(cells: string[]): ListColumns | undefined {
  const labels = getLabels(cells);
  const emailIndex = findLabelIndex(labels, LABEL_PATTERNS.email);
  const personIndex = findLabelIndex(labels, PERSON_PATTERN);
  const nameIndexes = findNameIndexes(labels);
  if (nameIndexes.length === 0 && personIndex !== undefined) {
    nameIndexes.push(personIndex);
  }
  return emailIndex === undefined || nameIndexes.length === 0
    ? undefined
    : { nameIndexes, emailIndex, columnCount: cells.length };
}

/** Example: "Full name   Email". Such a header gives no usable columns. */
function isUndelimitedHeader(text: string): boolean {
  const words = text.trim().split(/[\s,;|]+/);
  return (
    words.length <= MAX_UNDELIMITED_WORD_COUNT &&
    words.some((_word, index) =>
      findColumns([words.slice(0, index).join(' '), words.slice(index).join(' ')]),
    )
  );
}

export function isHeaderRow({ cells, text }: ListRow): boolean {
  if (text.includes('@') || text.length > MAX_HEADER_LENGTH) {
    return false;
  }
  return findColumns(cells) !== undefined || isUndelimitedHeader(text);
}

/** Below the first row, cells such as "Student" and "Email" can be a candidate's values. */
export function isRepeatedHeaderRow(row: ListRow): boolean {
  return isHeaderRow(row) && findNameIndexes(getLabels(row.cells)).length > 0;
}
