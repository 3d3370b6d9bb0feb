// STUB
import type { CoreData } from '../coreData';
import type { Handlers } from '../types';

export interface AttendanceData {}

export function createAttendanceData(_coreData: CoreData): AttendanceData {
  return {};
}

export const attendanceHandlers: Handlers = {};
