import type { Schemas } from '../services/api/types';
import { getActionState, type ActionState, type ExamAction } from '../utils/actionWindows';
import { useServerTime } from './useServerTime';

/** Returns the live state of an exam's action. */
export function useActionState(exam: Schemas['Exam'], action: ExamAction): ActionState {
  return useServerTime(nowMs => getActionState(exam, action, nowMs));
}
