import i18next from '../i18n';
import type { Schemas } from '../services/api/types';
import { formatCountdown, formatMinutes, MINUTE_MS } from './time';

export type DisplayStatus = Schemas['ExamStatus'] | 'not_approved_in_time';

/** Applies the passing of `startAt` to a status, which may come from the cache. */
export function getDisplayStatus(
  exam: Pick<Schemas['Exam'], 'status' | 'startAt'>,
  nowMs: number,
): DisplayStatus {
  if (nowMs < Date.parse(exam.startAt)) {
    return exam.status;
  }
  if (exam.status === 'approved') {
    return 'started';
  }
  return exam.status === 'pending_approval' ? 'not_approved_in_time' : exam.status;
}

export function isAwaitingStart(status: DisplayStatus): boolean {
  return status === 'pending_approval' || status === 'approved';
}

export function formatRegistrationCountdown(registrationDeadline: string, nowMs: number): string {
  const remainingMs = Date.parse(registrationDeadline) - nowMs;
  return remainingMs > 0
    ? i18next.t('exams.registrationClosesIn', { countdown: formatCountdown(remainingMs) })
    : i18next.t('exams.disabledReasons.registration_closed');
}

export function getExtraTimeEndMs(exam: Schemas['Exam']): number {
  return Date.parse(exam.endAt) + (exam.examDay?.maxExtraTimeMin ?? 0) * MINUTE_MS;
}

/** Examples: "49 min left", "Extra time: 12 min left", "Time is up". */
export function formatRemainingTime(exam: Schemas['Exam'], nowMs: number): string {
  const isExtraTime = nowMs >= Date.parse(exam.endAt);
  const remainingMs = (isExtraTime ? getExtraTimeEndMs(exam) : Date.parse(exam.endAt)) - nowMs;
  if (remainingMs <= 0) {
    return i18next.t('exams.timeIsUp');
  }
  const duration = formatMinutes(Math.ceil(remainingMs / MINUTE_MS));
  return i18next.t(isExtraTime ? 'exams.extraTimeLeft' : 'exams.timeLeft', { duration });
}

export function countFreeSeats(exam: Schemas['Exam']): number {
  return Math.max(0, exam.room.capacity - exam.candidateCount);
}
