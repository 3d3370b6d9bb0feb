import type { DeviceLocale } from '../../../src/services/device/types';

export const locale: DeviceLocale = {
  getCountry: () =>
    new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? 'US',
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
