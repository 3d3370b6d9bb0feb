import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { getServerTime } from '../../store/clockStore';
import moment from '../../utils/moment';
import { formatClockTime } from '../../utils/time';
import { formatFailureReason } from '../invite/formatFailureReason';

function formatEventDate(timestamp: string, timeZone: string): string {
  const localTime = moment(timestamp).tz(timeZone);
  return localTime.isSame(getServerTime(), 'day')
    ? i18next.t('examDetail.roster.todayAt', { time: formatClockTime(timestamp, timeZone) })
    : localTime.format('D MMM');
}

/** Examples: "Seat 4", "Reminded 12 Jan", "Mailbox not found". */
export function formatCandidateStatus(
  candidate: Schemas['Candidate'],
  timeZone: string,
): string | undefined {
  const { registered, registeredAt, seatNumber, delivery, lastReminderAt, invitedAt } = candidate;
  if ((registered || candidate.attendance !== 'unknown') && seatNumber !== undefined) {
    return i18next.t('common.seatNumber', { seatNumber });
  }
  if (registeredAt) {
    return i18next.t('examDetail.roster.registeredOn', {
      date: formatEventDate(registeredAt, timeZone),
    });
  }
  if (delivery) {
    return delivery.status === 'failed'
      ? formatFailureReason(delivery)
      : i18next.t('examDetail.roster.sending');
  }
  if (lastReminderAt) {
    return i18next.t('examDetail.roster.remindedOn', {
      date: formatEventDate(lastReminderAt, timeZone),
    });
  }
  return invitedAt
    ? i18next.t('examDetail.roster.invitedOn', { date: formatEventDate(invitedAt, timeZone) })
    : i18next.t('examDetail.roster.notInvited');
}
