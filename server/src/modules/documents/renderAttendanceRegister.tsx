import type { VNode } from 'preact';
import type { Candidate } from '../../db/schema/index.js';
import { formatCount } from '../../utils/text.js';
import { formatExamDate } from '../../utils/time.js';
import { formatIdDocument } from '../candidates/idDocument.js';
import { formatTimeRange, type DocumentData } from './documentData.js';
import { DocumentHeader, documentStyles, renderDocument, THIN_BORDER } from './documentLayout.js';

const TITLE = 'Attendance register';

const COLUMNS = [
  { label: 'Seat', width: '7%' },
  { label: 'Candidate', width: '33%' },
  { label: 'ID document', width: '22%' },
  { label: 'Extra time', width: '12%' },
  { label: 'Signature', width: '26%' },
];

const SIGN_OFF_FIELDS = [
  { label: 'Present', width: '14%' },
  { label: 'Absent', width: '14%' },
  { label: "Proctor's name", width: '36%' },
  { label: "Proctor's signature", width: '36%' },
];

const cellStyle = { padding: '3pt 6pt', border: THIN_BORDER, textAlign: 'left' };

const styles = {
  runningHeader: {
    ...documentStyles.secondary,
    padding: '10pt 0 4pt',
    fontSize: '9pt',
    textAlign: 'left',
  },
  row: { ...documentStyles.unbroken, height: '30pt' },
  seatCell: { ...cellStyle, fontWeight: 'bold', textAlign: 'center' },
  smallCell: { ...cellStyle, fontSize: '9pt' },
  signOff: { ...documentStyles.table, ...documentStyles.unbroken, marginTop: '14pt' },
  signOffCell: { ...cellStyle, height: '40pt', fontSize: '9pt', verticalAlign: 'top' },
};

/** Repeats on every page, so a loose sheet still names its exam. */
function RegisterHead({ data }: { data: DocumentData }): VNode {
  const { exam, product, center, room, roster } = data;
  return (
    <thead>
      <tr>
        <th colSpan={COLUMNS.length} style={styles.runningHeader}>
          {formatCount(roster.length, 'candidate')} · <bdi>{product.title}</bdi> ·{' '}
          {formatExamDate(exam.startAt, center.timezone)}, {formatTimeRange(data)} ·{' '}
          <bdi>{room.name}</bdi>
        </th>
      </tr>
      <tr>
        {COLUMNS.map(({ label }) => (
          <th style={styles.smallCell}>{label}</th>
        ))}
      </tr>
    </thead>
  );
}

function RegisterRow({ candidate }: { candidate: Candidate }): VNode {
  return (
    <tr style={styles.row}>
      <td style={styles.seatCell}>{candidate.seatNumber}</td>
      <td style={cellStyle}>
        <bdi>{candidate.name}</bdi>
      </td>
      <td style={styles.smallCell}>
        {candidate.registered ? formatIdDocument(candidate) : 'Not registered'}
      </td>
      <td style={styles.smallCell}>
        {candidate.extraTimeMin > 0 && <b>+{candidate.extraTimeMin} min</b>}
      </td>
      <td style={cellStyle} />
    </tr>
  );
}

export function renderAttendanceRegister(data: DocumentData): string {
  return renderDocument(
    TITLE,
    <>
      <DocumentHeader title={TITLE} data={data} />
      <table style={documentStyles.table}>
        <colgroup>
          {COLUMNS.map(({ width }) => (
            <col style={{ width }} />
          ))}
        </colgroup>
        <RegisterHead data={data} />
        <tbody>
          {data.roster.map(candidate => (
            <RegisterRow candidate={candidate} />
          ))}
        </tbody>
      </table>
      <table style={styles.signOff}>
        <tr>
          {SIGN_OFF_FIELDS.map(({ label, width }) => (
            <th style={{ ...styles.signOffCell, width }}>{label}</th>
          ))}
        </tr>
      </table>
    </>,
  );
}
