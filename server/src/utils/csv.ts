import { stringify } from 'csv-stringify/sync';

/** Null and undefined become an empty cell. */
export type CsvCell = string | number | null | undefined;

/**
 * The byte order mark makes Excel read the file as UTF-8. Text that a spreadsheet would evaluate as
 * a formula gets a leading apostrophe.
 */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return stringify([header, ...rows], { bom: true, escape_formulas: true });
}
