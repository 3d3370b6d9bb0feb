import {
  formatCalendarDate,
  formatClockTime,
  formatCountdown,
  formatExamDate,
  formatMinutes,
  parseLocalDateTime,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from './time';

it.each([
  [90 * MINUTE_MS, '0 d 1 h 30 m'],
  [89 * MINUTE_MS + 1, '0 d 1 h 30 m'],
  [1, '0 d 0 h 1 m'],
  [DAY_MS - 1, '1 d 0 h 0 m'],
  [45 * DAY_MS + 4 * HOUR_MS, '45 d 4 h 0 m'],
])('formats a countdown of %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

it.each([
  [49, '49 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formats %i minutes as %s', (totalMinutes, expectedText) => {
  expect(formatMinutes(totalMinutes)).toBe(expectedText);
});

it('formats a clock time with the offset that applies at that instant', () => {
  expect(formatClockTime('2027-11-08T14:00:00Z', 'America/New_York')).toBe('09:00');
});

it('does not shift a calendar date', () => {
  expect(formatCalendarDate('2027-06-30')).toBe('30 Jun 2027');
});

it.each([
  ['2027-01-11T07:00:00Z', 'Today'],
  ['2027-01-10T20:00:00Z', 'Sun 10 Jan'],
  ['2026-12-04T09:00:00Z', 'Fri 4 Dec 2026'],
])('formats %s as %s at 01:00 on 11 January 2027 in Athens', (instant, expectedText) => {
  expect(formatExamDate(instant, 'Europe/Athens', '2027-01-10T23:00:00Z')).toBe(expectedText);
});

it('parses a local time with the offset that applies on that date', () => {
  expect(parseLocalDateTime({ date: '2027-11-08', time: '09:00' }, 'America/New_York')).toBe(
    '2027-11-08T14:00:00.000Z',
  );
});

it('returns null for a local time that a clock change skips', () => {
  expect(parseLocalDateTime({ date: '2027-03-28', time: '01:30' }, 'Europe/London')).toBeNull();
});
