// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface AnswerSheetData {}

export function createAnswerSheetData(_coreData: CoreData): AnswerSheetData {
  return {};
}

export const answerSheetHandlers: Handlers = {};
