import type { ReportRow } from '../modules/backOffice/pendingWorkService.js';

function formatCell(value: ReportRow[string]): string {
  return value instanceof Date ? `${value.toISOString().slice(0, 16)}Z` : String(value ?? '');
}

/** Aligns `rows` under their keys. */
export function formatTable(rows: ReportRow[]): string {
  if (!rows[0]) {
    return 'None';
  }
  const header = Object.keys(rows[0]);
  const lines = [header, ...rows.map(row => Object.values(row).map(formatCell))];
  const widths = header.map((_, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  return lines
    .map(cells =>
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
