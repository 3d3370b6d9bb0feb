// read-excel-file has no size limits. It inflates every entry in memory, and allocates every cell
// up to the last row and column with a value, so a file of a few kilobytes can exhaust the heap.
import { inflateRawSync } from 'node:zlib';
import { PayloadTooLargeError } from '../../../http/errors.js';

export const ZIP_ENTRY_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

/** Byte offsets in a ZIP local file header. */
const HEADER_OFFSETS = { method: 8, inflatedSize: 22, nameLength: 26, extraLength: 28, name: 30 };
const DEFLATE_METHOD = 8;

const MAX_ENTRY_COUNT = 200;
const MAX_INFLATED_BYTES = 10 * 1024 * 1024;
const MAX_SHEET_COUNT = 20;
const MAX_CELL_COUNT = 5_000_000;

const ELEMENT_PATTERN = /<(?:[^\s<>:]+:)?(sheet|row|c)\s[^<]*/g;
const REFERENCE_ATTRIBUTE_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;

class WorkbookTooLargeError extends PayloadTooLargeError {
  constructor() {
    super(
      `This workbook is too large to read. The limit is ${MAX_SHEET_COUNT} sheets and 10 MB unpacked. Copy the names and email addresses to a new file.`,
    );
  }
}

function findEntryOffsets(archive: Buffer): number[] {
  const offsets: number[] = [];
  let offset = archive.indexOf(ZIP_ENTRY_SIGNATURE);
  while (offset !== -1) {
    offsets.push(offset);
    offset = archive.indexOf(ZIP_ENTRY_SIGNATURE, offset + 1);
  }
  return offsets;
}

/** `entry` starts at a local file header. Returns no bytes for an uncompressed entry. */
function inflateEntry(entry: Buffer, maxBytes: number): Buffer {
  if (entry.readUInt32LE(HEADER_OFFSETS.inflatedSize) >= maxBytes) {
    throw new WorkbookTooLargeError();
  }
  if (entry.readUInt16LE(HEADER_OFFSETS.method) !== DEFLATE_METHOD) {
    return Buffer.alloc(0);
  }
  const dataOffset =
    HEADER_OFFSETS.name +
    entry.readUInt16LE(HEADER_OFFSETS.nameLength) +
    entry.readUInt16LE(HEADER_OFFSETS.extraLength);
  try {
    return inflateRawSync(entry.subarray(dataOffset), { maxOutputLength: maxBytes });
  } catch (error) {
    throw error instanceof RangeError ? new WorkbookTooLargeError() : error;
  }
}

/** Returns the content of all entries. The archive itself contains the uncompressed ones. */
function readArchiveText(archive: Buffer): string {
  const entryOffsets = findEntryOffsets(archive);
  if (entryOffsets.length > MAX_ENTRY_COUNT) {
    throw new WorkbookTooLargeError();
  }
  let text = '';
  for (const offset of entryOffsets) {
    const content = inflateEntry(archive.subarray(offset), MAX_INFLATED_BYTES - text.length);
    text += content.toString('latin1');
  }
  return text + archive.toString('latin1');
}

/** Example: 28 for "AB". */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** `cellCount` is an upper bound for the rows and cells that one sheet allocates. */
function measureSheets(xml: string): { sheetCount: number; cellCount: number } {
  let sheetCount = 0;
  let currentRow = 0;
  let lastRow = 0;
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [element, tagName] of xml.matchAll(ELEMENT_PATTERN)) {
    const [, columnLetters = '', rowDigits = ''] = REFERENCE_ATTRIBUTE_PATTERN.exec(element) ?? [];
    if (tagName === 'sheet') {
      sheetCount += 1;
    } else if (tagName === 'row') {
      currentRow = Number(rowDigits);
      lastRow = Math.max(lastRow, currentRow);
    } else if (!element.trimEnd().endsWith('/>')) {
      lastValueRow = Math.max(lastValueRow, currentRow, Number(rowDigits));
      lastValueColumn = Math.max(lastValueColumn, parseColumnNumber(columnLetters));
    }
  }
  return { sheetCount, cellCount: lastRow + lastValueRow * lastValueColumn };
}

export function assertWorkbookSize(archive: Buffer): void {
  const { sheetCount, cellCount } = measureSheets(readArchiveText(archive));
  // A malformed reference makes `cellCount` NaN, which also fails this comparison.
  const isWithinLimits = sheetCount <= MAX_SHEET_COUNT && sheetCount * cellCount <= MAX_CELL_COUNT;
  if (!isWithinLimits) {
    throw new WorkbookTooLargeError();
  }
}
