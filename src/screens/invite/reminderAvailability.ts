import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { formatClockTime } from '../../utils/time';

interface ReminderAvailability {
  isDisabled: boolean;
  /** How many reminders can be sent, or why none can. */
  description: string;
}

/** A pending message, or an invitation that failed, comes before any reminder. */
function hasBlockingMail({ delivery }: Schemas['Candidate']): boolean {
  return delivery?.status === 'pending' || delivery?.kind === 'invitation';
}

function formatBlockedReason(nonRegistered: Schemas['Candidate'][], timeZone: string): string {
  if (nonRegistered.length === 0) {
    return i18next.t('invite.reminder.allRegistered');
  }
  if (nonRegistered.some(({ delivery }) => delivery?.status === 'pending')) {
    return i18next.t('invite.delivery.sending');
  }
  const [nextAllowedAt] = nonRegistered
    .flatMap(({ nextReminderAt }) => nextReminderAt ?? [])
    .sort();
  return nextAllowedAt
    ? i18next.t('invite.reminder.nextAllowed', { time: formatClockTime(nextAllowedAt, timeZone) })
    : i18next.t('invite.reminder.invitationNotSent');
}

export function getReminderAvailability(
  candidates: Schemas['Candidate'][],
  timeZone: string,
  nowMs: number,
): ReminderAvailability {
  if (candidates.length === 0) {
    return { isDisabled: true, description: i18next.t('invite.reminder.noCandidates') };
  }
  const nonRegistered = candidates.filter(candidate => !candidate.registered);
  const count = nonRegistered
    .filter(candidate => !hasBlockingMail(candidate))
    .filter(({ nextReminderAt }) => !nextReminderAt || Date.parse(nextReminderAt) <= nowMs).length;

  return count > 0
    ? { isDisabled: false, description: i18next.t('invite.reminder.available', { count }) }
    : { isDisabled: true, description: formatBlockedReason(nonRegistered, timeZone) };
}
