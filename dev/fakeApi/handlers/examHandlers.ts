import type { Schemas } from '../../../src/services/api/types';
import { matchesSearch } from '../../../src/utils/search';
import type { CoreData } from '../coreData';
import { findById } from '../errors';
import type { Handlers } from '../types';

export function listRoster(data: CoreData, examId: string): Schemas['Candidate'][] {
  return data.candidates.filter(candidate => candidate.examId === examId);
}

export function getExamDetail(data: CoreData, examId: string): Schemas['Exam'] {
  const roster = listRoster(data, examId);
  return {
    ...findById(data.exams, examId),
    candidateCount: roster.length,
    registeredCount: roster.filter(candidate => candidate.registered).length,
  };
}

function listExams(
  data: CoreData,
  centerId: string,
  filter = 'upcoming',
): Schemas['ExamSummary'][] {
  return data.exams
    .filter(exam => exam.centerId === centerId)
    .filter(exam =>
      [exam.status, Date.parse(exam.startAt) > Date.now() ? 'upcoming' : 'past'].includes(filter),
    )
    .map(exam => ({
      ...getExamDetail(data, exam.id),
      productTitle: exam.product.title,
      roomName: exam.room.name,
    }));
}

export const examHandlers: Handlers = {
  'GET /products': (_, data) => ({ items: data.products }),
  'GET /centers/{id}/exams': ({ path, query }, data) => ({
    items: listExams(data, path.id, query.filter).filter(exam =>
      matchesSearch(exam.productTitle, query.search ?? ''),
    ),
    nextCursor: null,
  }),
  'GET /centers/{id}/exam-counts': ({ path }, data) => {
    const countExams = (filter: Schemas['ExamFilter']): number =>
      listExams(data, path.id, filter).length;
    return {
      upcoming: countExams('upcoming'),
      pending_approval: countExams('pending_approval'),
      approved: countExams('approved'),
      started: countExams('started'),
      past: countExams('past'),
      completed: countExams('completed'),
    };
  },
  'GET /exams/{id}': ({ path }, data) => getExamDetail(data, path.id),
  'GET /exams/{id}/candidates': ({ path }, data) => ({ items: listRoster(data, path.id) }),
  'POST /exams/{id}/cancel': ({ path }, data) => {
    const exam = findById(data.exams, path.id);
    exam.status = 'cancelled';
    exam.actionWindows = {
      cancel: { disabledReason: 'exam_cancelled' },
      bookAgain: {},
      viewHistory: {},
    };
    return getExamDetail(data, path.id);
  },
};
