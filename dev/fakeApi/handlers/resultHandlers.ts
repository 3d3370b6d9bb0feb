import type { Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import { DAY_MS } from '../../../src/utils/time';
import { EXAM_IDS, type CoreData } from '../coreData';
import { getTimestampAfter } from '../fixtures';
import type { Handlers } from '../types';
import { listRoster } from './examHandlers';

const PASS_MARK = 60;
/** The scores of the completed sample exam, in seat order. */
const SCORES = [88, 74, 52, 67];

export interface ResultData {
  resultsByExamId: Partial<Record<string, Schemas['Result'][]>>;
}

/** By default, an official result. */
export function createResult(
  score: number,
  overrides: Partial<Schemas['Result']> = {},
): Schemas['Result'] {
  return {
    id: createId(),
    candidateId: createId(),
    candidateName: 'Ana Ruiz',
    kind: 'official',
    score,
    passMark: PASS_MARK,
    passed: score >= PASS_MARK,
    publishedAt: getTimestampAfter(-23 * DAY_MS),
    ...overrides,
  };
}

export function createResultData(coreData: CoreData): ResultData {
  const results = listRoster(coreData, EXAM_IDS.completed).map(({ id, name, seatNumber }, index) =>
    createResult(SCORES[index] ?? PASS_MARK, { candidateId: id, candidateName: name, seatNumber }),
  );
  return { resultsByExamId: { [EXAM_IDS.completed]: results } };
}

function listResults(data: ResultData, examId: string): Schemas['Result'][] {
  return data.resultsByExamId[examId] ?? [];
}

export const resultHandlers: Handlers = {
  'GET /exams/{id}/results': ({ path }, data) => ({ items: listResults(data, path.id) }),
  'GET /exams/{id}/exports/candidates': ({ path }, data) =>
    ['Name', ...listRoster(data, path.id).map(candidate => candidate.name)].join('\n'),
  'GET /exams/{id}/exports/results': ({ path }, data) => {
    const lines = listResults(data, path.id).map(
      result => `${result.candidateName},${result.score}`,
    );
    return ['Name,Score', ...lines].join('\n');
  },
};
