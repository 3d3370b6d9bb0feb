import { createExam } from '../../../dev/fakeApi/fixtures';
import { getDefaultEndTime, resolveClockTime } from './closeoutTimes';

describe('resolveClockTime', () => {
  it.each([
    ['on the scheduled day', '09:02', '2027-06-15T08:00Z', '2027-06-15T08:02Z'],
    ['after midnight', '00:10', '2027-01-14T23:55Z', '2027-01-15T00:10Z'],
    ['before midnight', '23:50', '2027-01-15T00:30Z', '2027-01-14T23:50Z'],
    ['in the first pass of a repeated hour', '01:15', '2027-10-31T00:10Z', '2027-10-31T00:15Z'],
    ['in the second pass of a repeated hour', '01:15', '2027-10-31T01:10Z', '2027-10-31T01:15Z'],
  ])('resolves a time %s', (_, clockTime, scheduledAt, expectedInstant) => {
    expect(resolveClockTime(clockTime, scheduledAt, 'Europe/London')).toBe(
      new Date(expectedInstant).toISOString(),
    );
  });

  it('returns null for a time that a clock change skips', () => {
    expect(resolveClockTime('01:30', '2027-03-28T00:45Z', 'Europe/London')).toBeNull();
  });
});

describe('getDefaultEndTime', () => {
  const exam = createExam('proctor', { startAt: '2027-01-14T09:00:00Z', durationMin: 60 });
  exam.examDay.maxExtraTimeMin = 15;

  it.each([
    ['one minute after the start in the first minute', '09:00', '09:01'],
    ['the current time while the exam runs', '09:40', '09:40'],
    ['the end of extra time afterwards', '14:00', '10:15'],
  ])('returns %s', (_, currentTime, expectedTime) => {
    expect(getDefaultEndTime(exam, Date.parse(`2027-01-14T${currentTime}Z`))).toBe(expectedTime);
  });
});
