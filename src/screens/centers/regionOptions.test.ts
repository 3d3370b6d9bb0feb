import { getDefaultTimeZone, listTimeZoneOptions } from './regionOptions';

it("lists the country's time zones first", () => {
  const [firstOption] = listTimeZoneOptions('IN', 'Europe/London');

  expect(firstOption).toEqual({
    value: 'Asia/Kolkata',
    label: 'Kolkata',
    description: 'India',
    detail: 'UTC+05:30',
  });
});

it("includes the phone's time zone when that is an alias", () => {
  const timeZones = listTimeZoneOptions('IN', 'Asia/Calcutta').map(option => option.value);

  expect(timeZones).toContain('Asia/Calcutta');
});

it.each([
  ['US', 'America/Chicago', 'America/Chicago'],
  ['US', 'Europe/London', ''],
  ['GR', 'Europe/London', 'Europe/Athens'],
  ['XK', 'Europe/London', ''],
])(
  'defaults the time zone for %s from %s to "%s"',
  (country, currentTimeZone, expectedTimeZone) => {
    expect(getDefaultTimeZone(country, currentTimeZone)).toBe(expectedTimeZone);
  },
);
