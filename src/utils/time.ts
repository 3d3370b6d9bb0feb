import i18next from '../i18n';
import moment from './moment';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Example: "14:00". */
export function formatClockTime(instant: Instant, timeZone: string): string {
  return moment(instant).tz(timeZone).format('HH:mm');
}

/** Example: "14:00–15:00". */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  return `${formatClockTime(start, timeZone)}–${formatClockTime(end, timeZone)}`;
}

/** Examples: "Today", "Thu 14 Jan", and "Fri 4 Dec 2026" in a year other than that of `now`. */
export function formatExamDate(instant: Instant, timeZone: string, now: Instant): string {
  const localTime = moment(instant).tz(timeZone);
  if (localTime.isSame(now, 'day')) {
    return i18next.t('time.today');
  }
  return localTime.format(localTime.isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** Example: "Thu 14 Jan, 12:00". */
export function formatExamDateTime(instant: Instant, timeZone: string, now: Instant): string {
  return `${formatExamDate(instant, timeZone, now)}, ${formatClockTime(instant, timeZone)}`;
}

/** Example: "4 Dec 2026". */
export function formatFullDate(instant: Instant, timeZone: string): string {
  return moment(instant).tz(timeZone).format('D MMM YYYY');
}

/** Formats a `YYYY-MM-DD` date, which no time zone shifts. Example: "30 Jun 2027". */
export function formatCalendarDate(calendarDate: string): string {
  return formatFullDate(`${calendarDate}T00:00:00Z`, 'UTC');
}

/** Rounds up to whole minutes. Example: "0 d 1 h 30 m". */
export function formatCountdown(remainingMs: number): string {
  const duration = moment.duration(Math.ceil(remainingMs / MINUTE_MS), 'minutes');
  return i18next.t('time.countdown', {
    days: Math.floor(duration.asDays()),
    hours: duration.hours(),
    minutes: duration.minutes(),
  });
}

/** Examples: "49 min", "2 h", "1 h 30 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18next.t('time.minutes', { minutes });
  }
  return i18next.t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
}

/** Example: "New York" for America/New_York. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Example: "London time". */
export function formatTimeZoneName(timeZone: string): string {
  return i18next.t('time.zoneName', { city: getTimeZoneCity(timeZone) });
}

/** A wall-clock date (`YYYY-MM-DD`) and time (`HH:mm`). */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return {
    date: moment(instant).tz(timeZone).format('YYYY-MM-DD'),
    time: formatClockTime(instant, timeZone),
  };
}

/** Returns an ISO 8601 timestamp, or null for a local time that a clock change skips. */
export function parseLocalDateTime({ date, time }: LocalDateTime, timeZone: string): string | null {
  const instant = moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', true, timeZone);
  return instant.format('HH:mm') === time ? instant.toISOString() : null;
}
