import { isUtf8 } from 'node:buffer';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { HttpError, ValidationError } from '../../../http/errors.js';
import { normalizeCell, splitTextIntoRows, type ListRow } from './listRows.js';
import { assertWorkbookSize, ZIP_ENTRY_SIGNATURE } from './workbookSize.js';

class UnreadableFileError extends ValidationError {
  constructor() {
    super(
      'unreadable_file',
      `This file can't be read. Save it as "CSV UTF-8" or .xlsx, without a password, and choose it again.`,
    );
  }
}

async function readSheets(content: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookSize(content);
    return await readWorkbook(content);
  } catch (error) {
    throw error instanceof HttpError ? error : new UnreadableFileError();
  }
}

function selectListSheet(sheets: Sheet[]): Sheet | undefined {
  const listSheets = sheets.filter(({ data }) =>
    data.some(values => values.some(value => typeof value === 'string' && value.includes('@'))),
  );
  if (listSheets.length > 1) {
    const sheetNames = listSheets.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new ValidationError(
      'several_sheets',
      `Several sheets have email addresses: ${sheetNames}. Save the one for this exam as its own file.`,
    );
  }
  return listSheets[0] ?? sheets[0];
}

async function readWorkbookRows(content: Buffer): Promise<ListRow[]> {
  const sheetRows = selectListSheet(await readSheets(content))?.data ?? [];
  return sheetRows.flatMap((values, index) => {
    if (values.every(value => value === null)) {
      return [];
    }
    // A number, date or boolean is never a name or an address.
    const cells = values.map(value => (typeof value === 'string' ? normalizeCell(value) : ''));
    return { line: index + 1, cells, text: cells.join('\t') };
  });
}

/** Reads an .xlsx workbook or UTF-8 text. The content decides which, not the file name. */
export async function readFileRows(content: Buffer): Promise<ListRow[]> {
  if (content.indexOf(ZIP_ENTRY_SIGNATURE) === 0) {
    return readWorkbookRows(content);
  }
  // ASCII text saved as UTF-16 is valid UTF-8 with NUL bytes.
  if (!isUtf8(content) || content.includes(0)) {
    throw new UnreadableFileError();
  }
  return splitTextIntoRows(content.toString('utf8'));
}
