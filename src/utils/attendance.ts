import type { Schemas } from '../services/api/types';

export type AttendanceCounts = Record<Schemas['Attendance'], number>;

export function countAttendance(candidates: Schemas['Candidate'][]): AttendanceCounts {
  const counts = { present: 0, absent: 0, unknown: 0 };
  for (const candidate of candidates) {
    counts[candidate.attendance ?? 'unknown'] += 1;
  }
  return counts;
}
