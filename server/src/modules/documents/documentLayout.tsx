// iOS prints HTML with UIMarkupTextPrintFormatter, so documents use tables and inline styles only.
// They have no backgrounds, which a print dialog can omit.
import type { ComponentChildren, VNode } from 'preact';
import { brandColors, SYSTEM_FONT_STACK } from '../../brand.js';
import { renderHtmlDocument } from '../../utils/html.js';
import { formatExamDetails } from '../exams/examDescription.js';
import type { DocumentData } from './documentData.js';

// `@page` has no inline form. A renderer that ignores it uses its own margins and no page numbers.
const PAGE_MARGIN_RULE = '@page { margin: 14mm }';
const PAGE_NUMBER_RULE = `@page { @bottom-right {
  content: "Page " counter(page) " of " counter(pages); font: 8pt ${SYSTEM_FONT_STACK};
} }`;

export const THIN_BORDER = `0.5pt solid ${brandColors.inputBorder}`;
export const THICK_BORDER = `1.5pt solid ${brandColors.text}`;

export const documentStyles = {
  table: { width: '100%', borderCollapse: 'collapse', tableLayout: 'fixed' },
  unbroken: { pageBreakInside: 'avoid' },
  secondary: { color: brandColors.textSecondary, fontWeight: 'normal' },
};

const styles = {
  body: {
    // A collapsed table border is half outside its table, and is clipped at the page margin.
    margin: '0 1pt',
    color: brandColors.text,
    font: `10.5pt/1.35 ${SYSTEM_FONT_STACK}`,
    overflowWrap: 'break-word',
  },
  title: { margin: '0 0 8pt', paddingBottom: '6pt', borderBottom: THICK_BORDER, fontSize: '22pt' },
  detailRow: { verticalAlign: 'top' },
  detailLabel: { ...documentStyles.secondary, width: '84pt', padding: '2pt 0', textAlign: 'left' },
  detailValue: { padding: '2pt 0', whiteSpace: 'pre-wrap' },
};

interface DetailTableProps {
  details: { label: string; value: ComponentChildren }[];
}

export function DetailTable({ details }: DetailTableProps): VNode {
  return (
    <table style={documentStyles.table}>
      {details.map(({ label, value }) => (
        <tr style={styles.detailRow}>
          <th style={styles.detailLabel}>{label}</th>
          <td style={styles.detailValue}>
            <bdi>{value}</bdi>
          </td>
        </tr>
      ))}
    </table>
  );
}

export function DocumentHeader({ title, data }: { title: string; data: DocumentData }): VNode {
  return (
    <div>
      <bdi style={documentStyles.secondary}>{data.center.name}</bdi>
      <h1 style={styles.title}>{title}</h1>
      <DetailTable details={formatExamDetails(data)} />
    </div>
  );
}

export function renderDocument(
  title: string,
  content: ComponentChildren,
  { hasPageNumbers = true } = {},
): string {
  const pageRules = PAGE_MARGIN_RULE + (hasPageNumbers ? PAGE_NUMBER_RULE : '');
  return renderHtmlDocument(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: pageRules }} />
      </head>
      <body style={styles.body}>{content}</body>
    </html>,
  );
}
