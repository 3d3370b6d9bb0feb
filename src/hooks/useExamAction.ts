import type { MenuAction } from '../components/ActionSheet';
import type { Schemas } from '../services/api/types';
import type { ExamAction } from '../utils/actionWindows';
import { useActionState } from './useActionState';

/** Applies an action's window to its tile or menu item: null when hidden, with the reason when disabled. */
export function useExamAction(
  exam: Schemas['Exam'],
  action: ExamAction,
  menuAction: MenuAction,
): MenuAction | null {
  const { isHidden, isDisabled, reason } = useActionState(exam, action);
  if (isHidden) {
    return null;
  }
  return isDisabled ? { ...menuAction, isDisabled, description: reason } : menuAction;
}
