import type { Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import { MINUTE_MS } from '../../../src/utils/time';
import { getActionWindowFixture } from '../actionWindowFixtures';
import { EXAM_IDS, type CoreData } from '../coreData';
import { FakeApiError, findById } from '../errors';
import { getTimestampAfter, USERS } from '../fixtures';
import type { Handlers } from '../types';

export interface CloseoutData {
  /** In the order of submission, so an exam's first report precedes its addenda. */
  closeoutReports: Schemas['CloseoutReport'][];
  incidentNotes: Schemas['IncidentNote'][];
}

export function createCloseoutReport(
  exam: Schemas['Exam'],
  overrides: Partial<Schemas['CloseoutReport']> = {},
): Schemas['CloseoutReport'] {
  return {
    id: createId(),
    examId: exam.id,
    operationId: createId(),
    actualStart: exam.startAt,
    actualEnd: exam.endAt,
    irregularities: '',
    incident: false,
    incidentNotes: '',
    submittedBy: USERS.proctor.id,
    submittedByName: USERS.proctor.displayName,
    submittedAt: getTimestampAfter(10 * MINUTE_MS, exam.endAt),
    ...overrides,
  };
}

export function createIncidentNote(exam: Schemas['Exam'], text: string): Schemas['IncidentNote'] {
  return {
    operationId: createId(),
    examId: exam.id,
    text,
    recordedAt: getTimestampAfter(20 * MINUTE_MS, exam.startAt),
    recordedByName: USERS.proctor.displayName,
    isAddendum: false,
  };
}

export function createCloseoutData(coreData: CoreData): CloseoutData {
  const exam = findById(coreData.exams, EXAM_IDS.completed);
  return {
    closeoutReports: [
      createCloseoutReport(exam, { irregularities: 'One question paper was replaced.' }),
    ],
    incidentNotes: [createIncidentNote(exam, 'Seat 3 reported a missing page.')],
  };
}

function getCloseout(data: CloseoutData, examId: string): Schemas['Closeout'] {
  const [report, ...addenda] = data.closeoutReports.filter(item => item.examId === examId);
  if (!report) {
    throw new FakeApiError({
      status: 409,
      code: 'exam_not_closed_out',
      message: "This exam hasn't been closed out yet.",
    });
  }
  return { ...report, addenda };
}

function closeExam(data: CoreData, exam: Schemas['Exam']): void {
  const membership = data.currentUser.memberships.find(item => item.centerId === exam.centerId);
  exam.status = 'closed_out';
  exam.actionWindows = getActionWindowFixture(membership?.role ?? 'proctor', exam);
}

export const closeoutHandlers: Handlers = {
  'GET /exams/{id}/closeout': ({ path }, data) => getCloseout(data, path.id),
  'POST /exams/{id}/closeout': ({ path, body }, data) => {
    const exam = findById(data.exams, path.id);
    if (!data.closeoutReports.some(report => report.operationId === body.operationId)) {
      data.closeoutReports.push(
        createCloseoutReport(exam, {
          ...body,
          submittedBy: data.currentUser.id,
          submittedByName: data.currentUser.displayName,
          submittedAt: new Date().toISOString(),
        }),
      );
      closeExam(data, exam);
    }
    return getCloseout(data, path.id);
  },
  'GET /exams/{id}/incident-notes': ({ path }, data) => ({
    items: data.incidentNotes.filter(note => note.examId === path.id),
  }),
  'POST /exams/{id}/incident-notes': ({ path, body }, data) => {
    const { examDay } = findById(data.exams, path.id);
    const storedNote = data.incidentNotes.find(note => note.operationId === body.operationId);
    if (storedNote) {
      return storedNote;
    }
    const note = {
      ...body,
      examId: path.id,
      recordedByName: data.currentUser.displayName,
      isAddendum: data.closeoutReports.some(report => report.examId === path.id),
    };
    data.incidentNotes.push(note);
    if (examDay) {
      examDay.incidentNoteCount += 1;
    }
    return note;
  },
};
