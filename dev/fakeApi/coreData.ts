import type { Schemas } from '../../src/services/api/types';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import {
  CENTER,
  createCandidate,
  createExam,
  getTimestampAfter,
  PRODUCTS,
  USERS,
} from './fixtures';

export const EXAM_IDS = {
  started: 'exam-started',
  approved: 'exam-approved',
  pending: 'exam-pending',
  completed: 'exam-completed',
};

/** Every sample exam has these candidates, in this seat order. The last one has not registered. */
const CANDIDATE_NAMES = ['Amara Okafor', 'Daniel Kim', 'Inés Díaz', 'Jonas Weber'];

export interface CoreData {
  currentUser: Schemas['CurrentUser'];
  products: Schemas['ExamProduct'][];
  exams: Schemas['Exam'][];
  candidates: Schemas['Candidate'][];
}

export function getCandidateId(examId: string, seatNumber: number): string {
  return `${examId}-seat-${seatNumber}`;
}

function createRoster(exam: Schemas['Exam']): Schemas['Candidate'][] {
  return CANDIDATE_NAMES.map((name, index) =>
    createCandidate(exam.id, name, {
      id: getCandidateId(exam.id, index + 1),
      seatNumber: index + 1,
      attendance: exam.status === 'completed' ? 'present' : 'unknown',
      ...(index < CANDIDATE_NAMES.length - 1 && {
        registered: true,
        registeredAt: getTimestampAfter(-4 * DAY_MS),
        idDocType: 'passport',
        idDocLast4: `482${index + 1}`,
      }),
    }),
  );
}

export function createCoreData(role: Schemas['StaffRole']): CoreData {
  const exams = [
    createExam(role, {
      id: EXAM_IDS.started,
      status: 'started',
      product: PRODUCTS.projectManagement,
      startAt: getTimestampAfter(-41 * MINUTE_MS),
    }),
    createExam(role, { id: EXAM_IDS.approved }),
    createExam(role, {
      id: EXAM_IDS.pending,
      status: 'pending_approval',
      product: PRODUCTS.english,
      startAt: getTimestampAfter(10 * DAY_MS),
    }),
    createExam(role, {
      id: EXAM_IDS.completed,
      status: 'completed',
      product: PRODUCTS.english,
      startAt: getTimestampAfter(-30 * DAY_MS),
    }),
  ];
  return {
    currentUser: {
      ...USERS[role],
      createdAt: getTimestampAfter(-60 * DAY_MS),
      hasPassword: true,
      memberships: [{ id: `membership-${role}`, centerId: CENTER.id, role, center: { ...CENTER } }],
      invitations: [],
    },
    products: Object.values(PRODUCTS),
    exams,
    candidates: exams.flatMap(createRoster),
  };
}
