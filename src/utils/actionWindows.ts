import i18next from '../i18n';
import type { Schemas } from '../services/api/types';
import moment from './moment';
import { DAY_MS, formatExamDate } from './time';

export type ExamAction = keyof Schemas['ActionWindows'];

export interface ActionState {
  /** The viewer's role never has this action. */
  isHidden: boolean;
  isDisabled: boolean;
  /** Why a visible action is disabled, in the user's words. */
  reason?: string;
}

function formatOpeningTime(opensAt: string, timeZone: string, nowMs: number): string {
  const localTime = moment(opensAt).tz(timeZone);
  if (localTime.isSame(nowMs, 'day')) {
    return localTime.format('HH:mm');
  }
  const isWeekdayUnambiguous = Date.parse(opensAt) - nowMs < 6 * DAY_MS;
  return isWeekdayUnambiguous
    ? localTime.format('ddd HH:mm')
    : formatExamDate(opensAt, timeZone, nowMs);
}

function findDisabledReason(
  actionWindow: Schemas['ActionWindow'],
  timeZone: string,
  nowMs: number,
): string | undefined {
  const { opensAt, closesAt, closedReason, disabledReason } = actionWindow;
  if (opensAt && nowMs < Date.parse(opensAt)) {
    return i18next.t('exams.opensAt', { time: formatOpeningTime(opensAt, timeZone, nowMs) });
  }
  const reasonCode = closesAt && nowMs >= Date.parse(closesAt) ? closedReason : disabledReason;
  return reasonCode && i18next.t(`exams.disabledReasons.${reasonCode}`);
}

/** Compares the server's window for `action` with the clock. The app has no role or status rules. */
export function getActionState(
  exam: Schemas['Exam'],
  action: ExamAction,
  nowMs: number,
): ActionState {
  const actionWindow = exam.actionWindows[action];
  if (!actionWindow) {
    return { isHidden: true, isDisabled: true };
  }
  const reason = findDisabledReason(actionWindow, exam.timezone, nowMs);
  return { isHidden: false, isDisabled: reason !== undefined, reason };
}
