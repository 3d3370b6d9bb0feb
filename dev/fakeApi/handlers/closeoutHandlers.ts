// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface CloseoutData {}

export function createCloseoutData(_coreData: CoreData): CloseoutData {
  return {};
}

export const closeoutHandlers: Handlers = {};
