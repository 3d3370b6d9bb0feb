// STUB
import type { MenuAction } from '../../components/ActionSheet';
import type { Schemas } from '../../services/api/types';

export function useRosterExportAction(_exam: Schemas['Exam']): MenuAction | null {
  return null;
}
