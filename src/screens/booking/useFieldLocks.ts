import { useServerTime } from '../../hooks/useServerTime';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { getActionState } from '../../utils/actionWindows';

interface FieldLocks {
  isScheduleLocked?: boolean;
  isDeadlineLocked?: boolean;
  isStaffLocked?: boolean;
  /** Why fields are locked, in the user's words. */
  explanation?: string;
}

/** Fields lock in the order schedule, deadline, staff. `reschedule` also unlocks the deadline. */
function getFieldLocks(exam: Schemas['Exam'], nowMs: number): FieldLocks {
  if (!getActionState(exam, 'reschedule', nowMs).isDisabled) {
    return {};
  }
  const { isDisabled: isDeadlineLocked, reason } = getActionState(exam, 'changeDeadline', nowMs);
  if (!isDeadlineLocked) {
    return { isScheduleLocked: true, explanation: i18next.t('booking.locked.schedule') };
  }
  const isStaffLocked = getActionState(exam, 'changeStaff', nowMs).isDisabled;
  return {
    isScheduleLocked: true,
    isDeadlineLocked,
    isStaffLocked,
    explanation: i18next.t(`booking.locked.${isStaffLocked ? 'all' : 'allButStaff'}`, { reason }),
  };
}

/** Nothing is locked in a new booking, for which `exam` is undefined. */
export function useFieldLocks(exam: Schemas['Exam'] | undefined): FieldLocks {
  return useServerTime(nowMs => (exam ? getFieldLocks(exam, nowMs) : {}));
}
