// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface CenterData {}

export function createCenterData(_coreData: CoreData): CenterData {
  return {};
}

export const centerHandlers: Handlers = {};
