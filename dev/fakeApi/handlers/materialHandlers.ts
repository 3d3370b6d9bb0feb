// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface MaterialData {}

export function createMaterialData(_coreData: CoreData): MaterialData {
  return {};
}

export const materialHandlers: Handlers = {};
