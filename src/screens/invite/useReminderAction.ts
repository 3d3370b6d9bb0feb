// STUB
import type { MenuAction } from '../../components/ActionSheet';
import type { Schemas } from '../../services/api/types';

export function useReminderAction(_exam: Schemas['Exam']): MenuAction | null {
  return null;
}
