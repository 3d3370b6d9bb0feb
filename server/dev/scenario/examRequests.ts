import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addMilliseconds, HOUR_MS } from '../../src/utils/time.js';
import type { Scenario } from './createScenario.js';
import type { SampleRequests } from './sampleRequest.js';
import { createCandidateList } from './scenarioExams.js';

const PHOTO = await sharp({ create: { width: 300, height: 400, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

export function createBookingRequests({
  centerId,
  productId,
  spareRoom,
  upcomingExam,
  users,
}: Scenario): SampleRequests {
  const center = { params: { id: centerId } };
  const exam = { params: { id: upcomingExam.id } };
  const { registrationDeadline, trainerId } = upcomingExam;
  const slot = {
    startAt: upcomingExam.startAt.toISOString(),
    durationMin: '60',
    roomId: spareRoom.id,
    proctorId: users.proctor.id,
  };
  return {
    listProducts: {},
    listExams: center,
    countExams: center,
    getRoomAvailability: { ...center, query: slot },
    getProctorAvailability: { ...center, query: slot },
    bookExam: {
      ...center,
      body: { ...slot, durationMin: 60, productId, trainerId, registrationDeadline },
    },
    getExam: exam,
    updateExam: {
      ...exam,
      body: { registrationDeadline: addMilliseconds(registrationDeadline, HOUR_MS) },
    },
    cancelExam: exam,
    listExamHistory: exam,
  };
}

export function createCandidateRequests({
  emptyExam,
  upcomingExam,
  size,
}: Scenario): SampleRequests {
  const exam = { params: { id: upcomingExam.id } };
  const candidate = { params: { id: upcomingExam.firstCandidate.id } };
  const registrationLink = { params: { code: upcomingExam.firstCandidate.registrationCode } };
  const registration = { name: 'Zuleika Quist', idDocType: 'passport', idDocLast4: 'ZQ21' };
  const candidates = createCandidateList(size);
  const text = candidates.map(({ name, email }) => `${name}, ${email}`).join('\n');
  return {
    listCandidates: exam,
    exportCandidates: exam,
    previewCandidateList: { ...exam, body: { text } },
    previewCandidateFile: { ...exam, file: Buffer.from(text) },
    inviteCandidates: { params: { id: emptyExam.id }, body: { candidates } },
    sendReminders: { ...exam, body: {} },
    retryFailedMail: { ...exam, body: {} },
    updateCandidate: {
      ...candidate,
      body: { name: 'Zuleika Q', email: 'zuleika@example.com', seatNumber: 2, extraTimeMin: 15 },
    },
    removeCandidate: candidate,
    registerCandidate: { ...candidate, body: registration },
    getRegistrationCodePage: {},
    getRegistrationPage: registrationLink,
    submitRegistrationForm: { ...registrationLink, body: registration },
  };
}

export function createExamDayRequests({
  startedExam,
  closedExam,
  materialId,
}: Scenario): SampleRequests {
  const started = { params: { id: startedExam.id } };
  const closed = { params: { id: closedExam.id } };
  const { startAt, endAt } = startedExam;
  const updates = startedExam.roster.map(({ id }) => ({
    operationId: randomUUID(),
    previousOperationId: null,
    candidateId: id,
    attendance: 'absent',
    recordedAt: startAt,
  }));
  const report = {
    actualStart: startAt,
    actualEnd: endAt,
    irregularities: 'None.',
    incident: true,
    incidentNotes: 'A phone rang.',
    signatureConfirmed: true,
  };
  return {
    recordAttendance: { ...started, body: { updates } },
    addIncidentNote: {
      ...started,
      body: { operationId: randomUUID(), text: 'A phone rang.', recordedAt: startAt },
    },
    listIncidentNotes: closed,
    submitCloseout: { ...started, body: { ...report, operationId: randomUUID() } },
    getCloseout: closed,
    listMaterials: started,
    downloadMaterial: { params: { id: materialId } },
    generateDocument: { params: { id: startedExam.id, kind: 'attendance-register' } },
    listResults: closed,
    exportResults: closed,
  };
}

export function createAnswerSheetRequests({
  startedExam,
  answerSheetId,
  pageId,
}: Scenario): SampleRequests {
  const sheet = { params: { id: answerSheetId } };
  const page = { params: { id: answerSheetId, pageId } };
  return {
    listAnswerSheets: { params: { id: startedExam.id } },
    createAnswerSheet: { params: { id: startedExam.firstCandidate.id } },
    addAnswerSheetPage: { ...sheet, file: PHOTO },
    getAnswerSheetPageFile: page,
    getAnswerSheetPageThumbnail: page,
    deleteAnswerSheetPage: page,
    reorderAnswerSheetPages: { ...sheet, body: { pageIds: [pageId] } },
    submitAnswerSheet: { ...sheet, body: { pageCount: 1 } },
  };
}
