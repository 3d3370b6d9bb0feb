import type { VNode } from 'preact';
import { brandColors } from '../../brand.js';
import type { Candidate } from '../../db/schema/index.js';
import { formatExamDate } from '../../utils/time.js';
import { formatTimeRange, type DocumentData } from './documentData.js';
import { documentStyles, renderDocument } from './documentLayout.js';

const CARDS_PER_ROW = 2;

const styles = {
  card: {
    // With the padding, four rows fit on both A4 and Letter.
    height: '52mm',
    padding: '4mm 6mm',
    border: `0.5pt dashed ${brandColors.inputBorder}`,
    textAlign: 'center',
  },
  seatLabel: { ...documentStyles.secondary, fontSize: '10pt' },
  seatNumber: { fontSize: '44pt', fontWeight: 'bold', lineHeight: 1 },
  name: { margin: '2pt 0 6pt', fontWeight: 'bold', lineHeight: 1.2 },
  examDetails: { ...documentStyles.secondary, fontSize: '9pt' },
};

/** Reduces the size for a long name, so that every card has the same height. */
function getNameFontSize(name: string): string {
  if (name.length > 90) {
    return '8pt';
  }
  return name.length > 36 ? '11pt' : '17pt';
}

function DeskCard({ candidate, data }: { candidate: Candidate; data: DocumentData }): VNode {
  const { seatNumber, name, extraTimeMin } = candidate;
  return (
    <td style={styles.card}>
      <div style={styles.seatLabel}>Seat</div>
      <div style={styles.seatNumber}>{seatNumber}</div>
      <div style={{ ...styles.name, fontSize: getNameFontSize(name) }}>
        <bdi>{name}</bdi>
      </div>
      <div style={styles.examDetails}>
        <bdi>{data.product.title}</bdi>
        <br />
        {formatExamDate(data.exam.startAt, data.center.timezone)}
        <br />
        {formatTimeRange(data, extraTimeMin)}
        {extraTimeMin > 0 && `, with ${extraTimeMin} min extra time`}
      </div>
    </td>
  );
}

export function renderDeskCards(data: DocumentData): string {
  const rowCount = Math.ceil(data.roster.length / CARDS_PER_ROW);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    data.roster.slice(rowIndex * CARDS_PER_ROW, (rowIndex + 1) * CARDS_PER_ROW),
  );
  return renderDocument(
    'Desk cards',
    <table style={documentStyles.table}>
      <colgroup span={CARDS_PER_ROW} style={{ width: `${100 / CARDS_PER_ROW}%` }} />
      {rows.map(row => (
        <tr style={documentStyles.unbroken}>
          {row.map(candidate => (
            <DeskCard candidate={candidate} data={data} />
          ))}
        </tr>
      ))}
    </table>,
  );
}
