import type { Schemas } from '../../../src/services/api/types';
import type { CoreData } from '../coreData';
import { findById } from '../errors';
import type { Handlers } from '../types';

type Decision = Pick<Schemas['AttendanceResult'], 'outcome' | 'conflict' | 'error'>;
type AttendanceRecord = Schemas['AttendanceUpdate'] & Decision;

export interface AttendanceData {
  /** Every update once, in the order of arrival. */
  attendanceRecords: AttendanceRecord[];
  /** By candidate id, the decision on that candidate's next update. The default is `applied`. */
  nextAttendanceDecisions: Map<string, Decision>;
}

export function createAttendanceData(): AttendanceData {
  return { attendanceRecords: [], nextAttendanceDecisions: new Map() };
}

function recordUpdate(
  data: CoreData & AttendanceData,
  update: Schemas['AttendanceUpdate'],
): AttendanceRecord {
  const candidate = findById(data.candidates, update.candidateId);
  const decision = data.nextAttendanceDecisions.get(candidate.id) ?? { outcome: 'applied' };
  const record = { ...update, ...decision };
  data.nextAttendanceDecisions.delete(candidate.id);
  data.attendanceRecords.push(record);
  if (record.outcome === 'applied') {
    candidate.attendance = update.attendance;
    candidate.attendanceOperationId = update.operationId;
  }
  return record;
}

export const attendanceHandlers: Handlers = {
  'POST /exams/{id}/attendance': ({ body }, data) => {
    const records = body.updates.map(
      update =>
        data.attendanceRecords.find(({ operationId }) => operationId === update.operationId) ??
        recordUpdate(data, update),
    );
    const items = records.map(({ operationId, candidateId, outcome, conflict, error }) => {
      const { attendance, attendanceOperationId } = findById(data.candidates, candidateId);
      return {
        operationId,
        candidateId,
        outcome,
        conflict,
        error,
        attendance,
        attendanceOperationId,
      };
    });
    return { items };
  },
};
