import englishCountryNames from 'countries-list/minimal/countries.en.min.json';
import type { SelectOption } from '../../components/OptionSheet';
import moment from '../../utils/moment';
import { getTimeZoneCity } from '../../utils/time';

const COUNTRY_NAMES: Partial<Record<string, string>> = englishCountryNames;

function sortByLabel(options: SelectOption<string>[]): SelectOption<string>[] {
  const collator = new Intl.Collator('en');
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

export function isKnownCountry(country: string): boolean {
  return country in COUNTRY_NAMES;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

export function getCountryName(country: string): string {
  return COUNTRY_NAMES[country] ?? country;
}

export function listCountryOptions(): SelectOption<string>[] {
  return sortByLabel(
    Object.entries(englishCountryNames).map(([value, label]) => ({ value, label })),
  );
}

function listCountryTimeZones(country: string): string[] {
  // Despite its type, `zonesForCountry` returns null for a country that the tz database omits.
  return moment.tz.zonesForCountry(country) ?? [];
}

/** Returns `currentTimeZone` if `country` has it, else the country's only zone, else "". */
export function getDefaultTimeZone(country: string, currentTimeZone: string): string {
  const timeZones = listCountryTimeZones(country);
  if (timeZones.includes(currentTimeZone)) {
    return currentTimeZone;
  }
  const [firstTimeZone = ''] = timeZones;
  return timeZones.length === 1 ? firstTimeZone : '';
}

function createTimeZoneOption(timeZone: string, region: string | undefined): SelectOption<string> {
  return {
    value: timeZone,
    label: getTimeZoneCity(timeZone),
    description: region,
    detail: moment.tz(timeZone).format('[UTC]Z'),
  };
}

/** Lists the zones of `country` first. `initialTimeZone` is included even when it is an alias. */
export function listTimeZoneOptions(
  country: string,
  initialTimeZone: string,
): SelectOption<string>[] {
  const countryZones = listCountryTimeZones(country);
  const allZones = new Set([
    initialTimeZone,
    ...moment.tz.countries().flatMap(listCountryTimeZones),
  ]);
  const otherZones = [...allZones].filter(
    zone => isKnownTimeZone(zone) && !countryZones.includes(zone),
  );
  return [
    ...sortByLabel(countryZones.map(zone => createTimeZoneOption(zone, getCountryName(country)))),
    ...sortByLabel(otherZones.map(zone => createTimeZoneOption(zone, zone.split('/')[0]))),
  ];
}
