import { addMilliseconds, HOUR_MS } from '../../utils/time.js';

const REMINDER_INTERVAL_MS = 12 * HOUR_MS;

/** Returns null when no reminder has been sent, so one is allowed at any time. */
export function getNextReminderAt(lastReminderAt: Date | null): Date | null {
  return lastReminderAt && addMilliseconds(lastReminderAt, REMINDER_INTERVAL_MS);
}
