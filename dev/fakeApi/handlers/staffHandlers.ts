// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface StaffData {}

export function createStaffData(_coreData: CoreData): StaffData {
  return {};
}

export const staffHandlers: Handlers = {};
