// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface ResultData {}

export function createResultData(_coreData: CoreData): ResultData {
  return {};
}

export const resultHandlers: Handlers = {};
