import type { ComponentChildren, VNode } from 'preact';
import type { Candidate } from '../../db/schema/index.js';
import { formatClockTime, formatExamDate, formatExamDateTime } from '../../utils/time.js';
import type { Closeout, CloseoutReport } from '../closeout/closeoutSchemas.js';
import type { IncidentNote } from '../incidents/incidentSchemas.js';
import type { DocumentData } from './documentData.js';
import {
  DetailTable,
  DocumentHeader,
  documentStyles,
  renderDocument,
  THIN_BORDER,
} from './documentLayout.js';

const TITLE = 'Closeout report';

const headingStyle = {
  margin: '16pt 0 5pt',
  paddingBottom: '3pt',
  borderBottom: THIN_BORDER,
  fontSize: '13pt',
  pageBreakAfter: 'avoid',
};

function Section({ title, children }: { title: string; children: ComponentChildren }): VNode {
  return (
    <div>
      <h2 style={headingStyle}>{title}</h2>
      {children}
    </div>
  );
}

function ReportDetails({ report, timeZone }: { report: CloseoutReport; timeZone: string }): VNode {
  const incidentSummary = report.incidentNotes || 'See the incident notes.';
  const signature = (
    <>
      <b>
        <bdi>{report.submittedByName}</bdi>
      </b>{' '}
      confirmed that this report is complete and true.
    </>
  );
  return (
    <DetailTable
      details={[
        { label: 'Started', value: formatExamDateTime(report.actualStart, timeZone) },
        { label: 'Ended', value: formatExamDateTime(report.actualEnd, timeZone) },
        { label: 'Irregularities', value: report.irregularities || 'None' },
        { label: 'Incidents', value: report.incident ? incidentSummary : 'None' },
        { label: 'Signature', value: signature },
        { label: 'Submitted', value: formatExamDateTime(report.submittedAt, timeZone) },
      ]}
    />
  );
}

function NoteDetails({ notes, timeZone }: { notes: IncidentNote[]; timeZone: string }): VNode {
  const details = notes.map(note => ({
    label: formatClockTime(note.recordedAt, timeZone),
    value: (
      <>
        <bdi>{note.text}</bdi>
        <br />
        <small style={documentStyles.secondary}>
          <bdi>{note.recordedByName}</bdi> · {formatExamDate(note.recordedAt, timeZone)}
          {note.isAddendum && ' · Addendum, received after the closeout'}
        </small>
      </>
    ),
  }));
  return <DetailTable details={details} />;
}

function AttendanceDetails({ roster }: { roster: Candidate[] }): VNode {
  const presentCount = roster.filter(({ attendance }) => attendance === 'present').length;
  const absentCandidates = roster.filter(({ attendance }) => attendance === 'absent');
  const absentSummary = (
    <>
      {absentCandidates.length}
      {absentCandidates.map(({ name, seatNumber }, index) => (
        <>
          {index === 0 ? ': ' : ', '}
          <bdi>{name}</bdi> (seat&nbsp;{seatNumber})
        </>
      ))}
    </>
  );
  return (
    <DetailTable
      details={[
        { label: 'Present', value: `${presentCount} of ${roster.length}` },
        { label: 'Absent', value: absentSummary },
      ]}
    />
  );
}

export function renderCloseoutReport(
  data: DocumentData,
  closeout: Closeout,
  notes: IncidentNote[],
): string {
  const timeZone = data.center.timezone;
  return renderDocument(
    TITLE,
    <>
      <DocumentHeader title={TITLE} data={data} />
      <Section title="Report">
        <ReportDetails report={closeout} timeZone={timeZone} />
      </Section>
      <Section title="Attendance">
        <AttendanceDetails roster={data.roster} />
      </Section>
      {notes.length > 0 && (
        <Section title="Incident notes">
          <NoteDetails notes={notes} timeZone={timeZone} />
        </Section>
      )}
      {closeout.addenda.map((addendum, index) => (
        <div style={documentStyles.unbroken}>
          <Section title={`Addendum ${index + 1}`}>
            <ReportDetails report={addendum} timeZone={timeZone} />
          </Section>
        </div>
      ))}
    </>,
  );
}
