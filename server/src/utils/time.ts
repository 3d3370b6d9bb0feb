import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

export function toLocalTime(instant: Date, timeZone: string): DateTime {
  return DateTime.fromJSDate(instant, { zone: timeZone }).setLocale('en-US');
}

/** Returns the calendar date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return toLocalTime(instant, timeZone).toFormat('yyyy-MM-dd');
}

/** Example: "09:00". */
export function formatClockTime(instant: Date, timeZone: string): string {
  return toLocalTime(instant, timeZone).toFormat('HH:mm');
}

/** Example: "Tuesday 15 June 2027". */
export function formatExamDate(instant: Date, timeZone: string): string {
  return toLocalTime(instant, timeZone).toFormat('cccc d LLLL yyyy');
}

/** Example: "Athens time, UTC+3". */
function formatTimeZoneName(instant: Date, timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${city} time, UTC${toLocalTime(instant, timeZone).toFormat('Z')}`;
}

/** Example: "Tuesday 15 June 2027, 09:00 (Athens time, UTC+3)". */
export function formatExamDateTime(instant: Date, timeZone: string): string {
  const localTime = `${formatExamDate(instant, timeZone)}, ${formatClockTime(instant, timeZone)}`;
  return `${localTime} (${formatTimeZoneName(instant, timeZone)})`;
}
