import { useDeviceServices } from '../services/device/DeviceServicesContext';
import { formatTimeZoneName } from '../utils/time';

/** Returns a name such as "Athens time", or undefined when `timeZone` is the phone's own. */
export function useTimeZoneLabel(timeZone: string): string | undefined {
  const { locale } = useDeviceServices();
  return locale.getTimeZone() === timeZone ? undefined : formatTimeZoneName(timeZone);
}
