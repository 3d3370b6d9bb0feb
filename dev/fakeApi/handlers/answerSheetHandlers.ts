import type { Schemas } from '../../../src/services/api/types';
import { createId } from '../../../src/utils/createId';
import { EXAM_IDS, type CoreData } from '../coreData';
import { findById } from '../errors';
import type { Handlers } from '../types';
import { listRoster } from './examHandlers';

export interface AnswerSheetData {
  answerSheets: Schemas['AnswerSheet'][];
}

/** The fake API serves no files, so every page is a drawing that the preview serves. */
function createPage(id: string): Schemas['AnswerSheetPage'] {
  const fileUrl = `${globalThis.location?.origin ?? ''}/sample-page.svg`;
  return { id, fileUrl, thumbnailUrl: fileUrl };
}

export function createAnswerSheet(
  candidateId: string,
  pageCount: number,
  status: Schemas['AnswerSheet']['status'] = 'draft',
): Schemas['AnswerSheet'] {
  return {
    id: createId(),
    candidateId,
    status,
    submittedAt: status === 'draft' ? null : new Date().toISOString(),
    pages: Array.from({ length: pageCount }, () => createPage(createId())),
  };
}

export function createAnswerSheetData(coreData: CoreData): AnswerSheetData {
  return {
    answerSheets: listRoster(coreData, EXAM_IDS.completed).map(({ id }) =>
      createAnswerSheet(id, 2, 'marked'),
    ),
  };
}

export const answerSheetHandlers: Handlers = {
  'GET /exams/{id}/answer-sheets': ({ path }, data) => ({
    items: data.answerSheets.filter(
      sheet => findById(data.candidates, sheet.candidateId).examId === path.id,
    ),
  }),
  'POST /candidates/{id}/answer-sheet': ({ path }, data) => {
    const storedSheet = data.answerSheets.find(sheet => sheet.candidateId === path.id);
    if (storedSheet) {
      return storedSheet;
    }
    const sheet = createAnswerSheet(path.id, 0);
    data.answerSheets.push(sheet);
    return sheet;
  },
  'POST /answer-sheets/{id}/pages': ({ path, body }, data) => {
    const page = createPage(String(body.get('id')));
    findById(data.answerSheets, path.id).pages.push(page);
    return page;
  },
  'DELETE /answer-sheets/{id}/pages/{pageId}': ({ path }, data) => {
    const sheet = findById(data.answerSheets, path.id);
    sheet.pages = sheet.pages.filter(page => page.id !== path.pageId);
  },
  'PUT /answer-sheets/{id}/page-order': ({ path, body }, data) => {
    const sheet = findById(data.answerSheets, path.id);
    sheet.pages = body.pageIds.map(pageId => findById(sheet.pages, pageId));
    return sheet;
  },
  'POST /answer-sheets/{id}/submit': ({ path }, data) => {
    const sheet = findById(data.answerSheets, path.id);
    const { examDay } = findById(data.exams, findById(data.candidates, sheet.candidateId).examId);
    sheet.status = 'submitted';
    sheet.submittedAt = new Date().toISOString();
    if (examDay) {
      examDay.submittedSheetCount += 1;
    }
    return sheet;
  },
};
