import type { Schemas } from '../../services/api/types';
import { getExtraTimeEndMs } from '../../utils/examStatus';
import moment from '../../utils/moment';
import { DAY_MS, formatClockTime, MINUTE_MS } from '../../utils/time';

/** Returns the current time, limited to the period in which the exam is scheduled to run. */
export function getDefaultEndTime(exam: Schemas['Exam'], nowMs: number): string {
  const earliestEndMs = Date.parse(exam.startAt) + MINUTE_MS;
  const endMs = Math.min(Math.max(nowMs, earliestEndMs), getExtraTimeEndMs(exam));
  return formatClockTime(endMs, exam.timezone);
}

/**
 * Returns the ISO 8601 timestamp nearest to `scheduledAt` at which the clock in `timeZone` shows
 * `clockTime` (`HH:mm`), so an exam can cross midnight or a repeated hour. Returns null when a
 * clock change skips `clockTime`.
 */
export function resolveClockTime(
  clockTime: string,
  scheduledAt: string,
  timeZone: string,
): string | null {
  const scheduledMs = Date.parse(scheduledAt);
  const getDistanceMs = (instantMs: number): number => Math.abs(instantMs - scheduledMs);
  const rangeBounds = [-DAY_MS / 2, DAY_MS / 2].map(offsetMs =>
    moment(scheduledMs + offsetMs).tz(timeZone),
  );
  const dates = rangeBounds.map(bound => bound.format('YYYY-MM-DD'));
  const utcOffsets = rangeBounds.map(bound => bound.format('Z'));

  const [nearestMs] = dates
    .flatMap(date => utcOffsets.map(utcOffset => Date.parse(`${date}T${clockTime}:00${utcOffset}`)))
    .filter(instantMs => getDistanceMs(instantMs) <= DAY_MS / 2)
    .filter(instantMs => formatClockTime(instantMs, timeZone) === clockTime)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return nearestMs === undefined ? null : new Date(nearestMs).toISOString();
}
