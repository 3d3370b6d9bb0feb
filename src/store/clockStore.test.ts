import { HOUR_MS } from '../utils/time';
import { getServerTime, recordServerTime, useClockStore } from './clockStore';

const PHONE_TIME_MS = Date.parse('2027-03-01T09:00:00Z');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(PHONE_TIME_MS);
  useClockStore.setState({ offsetMs: 0 });
});

it("corrects a phone's clock that is an hour ahead", () => {
  recordServerTime(PHONE_TIME_MS - HOUR_MS, PHONE_TIME_MS);

  expect(getServerTime()).toBe(PHONE_TIME_MS - HOUR_MS);
});

it('does not mistake a slow response for a clock offset', () => {
  recordServerTime(PHONE_TIME_MS - 9000, PHONE_TIME_MS - 10_000);

  expect(getServerTime()).toBe(PHONE_TIME_MS);
});
