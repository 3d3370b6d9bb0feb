import type { Candidate } from '../../db/schema/index.js';
import { addMilliseconds, formatClockTime, MINUTE_MS } from '../../utils/time.js';
import type { ExamDescription } from '../exams/examDescription.js';

export interface DocumentData extends ExamDescription {
  /** In seat order. */
  roster: Candidate[];
}

export function formatEndTime({ exam, center }: DocumentData, extraTimeMin = 0): string {
  return formatClockTime(addMilliseconds(exam.endAt, extraTimeMin * MINUTE_MS), center.timezone);
}

/** Example: "09:00–10:30". */
export function formatTimeRange(data: DocumentData, extraTimeMin = 0): string {
  const startTime = formatClockTime(data.exam.startAt, data.center.timezone);
  return `${startTime}–${formatEndTime(data, extraTimeMin)}`;
}
