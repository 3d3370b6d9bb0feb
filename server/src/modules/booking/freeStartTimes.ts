import { addMilliseconds, toLocalTime } from '../../utils/time.js';

const FIRST_SUGGESTED_HOUR = 8;
const LAST_SUGGESTED_HOUR = 17;
const MAX_SUGGESTION_COUNT = 3;

/** A half-open interval: it includes `startAt` and excludes `endAt`. */
export interface TimeRange {
  startAt: Date;
  endAt: Date;
}

export function isRangeFree(range: TimeRange, bookedRanges: TimeRange[]): boolean {
  return bookedRanges.every(
    ({ startAt, endAt }) => endAt <= range.startAt || startAt >= range.endAt,
  );
}

/** Returns each half hour of the working day of `instant`, and each booking's end on that day. */
function listPossibleStarts(instant: Date, bookedRanges: TimeRange[], timeZone: string): Date[] {
  const localDay = toLocalTime(instant, timeZone).startOf('day');
  const localTimes = bookedRanges
    .map(({ endAt }) => toLocalTime(endAt, timeZone))
    .filter(localEnd => localEnd.hasSame(localDay, 'day'));
  for (let hour = FIRST_SUGGESTED_HOUR; hour <= LAST_SUGGESTED_HOUR; hour++) {
    localTimes.push(localDay.set({ hour }), localDay.set({ hour, minute: 30 }));
  }
  return [...new Set(localTimes.map(time => time.toMillis()))].map(timeMs => new Date(timeMs));
}

/** Returns the free starts nearest to `requestedRange` on its local day, earliest first. */
export function findFreeStartTimes(
  requestedRange: TimeRange,
  bookedRanges: TimeRange[],
  earliestStart: Date,
  timeZone: string,
): Date[] {
  const requestedStartMs = requestedRange.startAt.getTime();
  const durationMs = requestedRange.endAt.getTime() - requestedStartMs;
  const getDistanceMs = (startAt: Date): number => Math.abs(startAt.getTime() - requestedStartMs);

  return listPossibleStarts(requestedRange.startAt, bookedRanges, timeZone)
    .filter(startAt => startAt >= earliestStart)
    .filter(startAt =>
      isRangeFree({ startAt, endAt: addMilliseconds(startAt, durationMs) }, bookedRanges),
    )
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, MAX_SUGGESTION_COUNT)
    .sort((first, second) => first.getTime() - second.getTime());
}
