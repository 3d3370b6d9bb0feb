import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { joinWithDots } from '../../utils/text';
import { formatClockTime, formatTimeRange } from '../../utils/time';

type HistoryEntry = Schemas['HistoryEntry'];

export function formatEntryTitle({
  type,
  itemCount,
  attendance,
  subjectNames,
}: HistoryEntry): string {
  if (type === 'trainer_changed' && subjectNames.length === 0) {
    return i18next.t('history.trainerRemoved');
  }
  if (type === 'attendance_marked' && attendance === 'unknown') {
    return i18next.t('history.marksCleared', { count: itemCount });
  }
  return i18next.t(`history.types.${type}`, {
    count: itemCount,
    attendance: attendance && i18next.t(`history.attendance.${attendance}`),
  });
}

function formatActor({ type, actorName }: HistoryEntry): string | null {
  if (actorName !== null || type === 'started') {
    return actorName;
  }
  return i18next.t(
    type === 'candidate_registered' ? 'history.selfRegistration' : 'history.awardingBody',
  );
}

export function formatEntrySubtitle(entry: HistoryEntry, timeZone: string): string {
  const { firstEventAt, lastEventAt } = entry;
  const firstTime = formatClockTime(firstEventAt, timeZone);
  const isSameMinute = firstTime === formatClockTime(lastEventAt, timeZone);
  const time = isSameMinute ? firstTime : formatTimeRange(firstEventAt, lastEventAt, timeZone);
  return joinWithDots(time, formatActor(entry));
}
