import { brandColors } from '../../brand.js';
import { formatExamDate } from '../../utils/time.js';
import { formatEndTime, formatTimeRange, type DocumentData } from './documentData.js';
import { documentStyles, renderDocument, THICK_BORDER } from './documentLayout.js';

const styles = {
  frame: { padding: '0 12mm', border: `5pt solid ${brandColors.text}`, textAlign: 'center' },
  request: { height: '76mm', borderBottom: THICK_BORDER, fontSize: '28pt' },
  heading: { margin: 0, fontSize: '58pt', lineHeight: 1.2 },
  examDetails: { height: '126mm', borderBottom: THICK_BORDER, fontSize: '18pt' },
  productTitle: { marginBottom: '4pt', fontSize: '30pt', fontWeight: 'bold', lineHeight: 1.15 },
  timeRange: { marginTop: '26pt', fontSize: '54pt', fontWeight: 'bold' },
  location: { ...documentStyles.secondary, height: '30mm', fontSize: '13pt' },
};

/** The notice hangs in a public corridor, so it names no candidate. */
export function renderDoorNotice(data: DocumentData): string {
  const { exam, product, center, venue, room, roster } = data;
  const maxExtraTimeMin = Math.max(0, ...roster.map(candidate => candidate.extraTimeMin));
  return renderDocument(
    'Door notice',
    <div style={styles.frame}>
      <table style={documentStyles.table}>
        <tr>
          <td style={styles.request}>
            <h1 style={styles.heading}>Quiet, please</h1>
            Exam in progress
          </td>
        </tr>
        <tr>
          <td style={styles.examDetails}>
            <div style={styles.productTitle}>
              <bdi>{product.title}</bdi>
            </div>
            <bdi>{room.name}</bdi>
            <div style={styles.timeRange}>{formatTimeRange(data)}</div>
            <div>{formatExamDate(exam.startAt, center.timezone)}</div>
            {maxExtraTimeMin > 0 && <b>Extra time until {formatEndTime(data, maxExtraTimeMin)}</b>}
          </td>
        </tr>
        <tr>
          <td style={styles.location}>
            <bdi>{center.name}</bdi> · <bdi>{venue.name}</bdi>
          </td>
        </tr>
      </table>
    </div>,
    { hasPageNumbers: false },
  );
}
