import type { MenuAction } from '../../components/ActionSheet';
import type { Schemas } from '../../services/api/types';
import type { DisplayStatus } from '../../utils/examStatus';
import {
  useAdministrationActions,
  type AdministrationActionName,
} from './useAdministrationActions';
import { useExamDayActions, type ExamDayActionName } from './useExamDayActions';

type ActionName = AdministrationActionName | ExamDayActionName;

const TILES_BEFORE_START: ActionName[] = ['invite', 'remind', 'print', 'attendance'];
const TILES_AFTER_CLOSEOUT: ActionName[] = ['results', 'closeout', 'answerSheets'];

const TILES_BY_STATUS: Record<DisplayStatus, ActionName[]> = {
  pending_approval: TILES_BEFORE_START,
  approved: TILES_BEFORE_START,
  started: ['attendance', 'answerSheets', 'print', 'closeout'],
  closed_out: TILES_AFTER_CLOSEOUT,
  completed: TILES_AFTER_CLOSEOUT,
  rejected: [],
  cancelled: [],
  not_approved_in_time: [],
};

interface ExamActions {
  /** The actions of the current phase. */
  tiles: MenuAction[];
  /** Every other action of the viewer's role, enabled ones first. */
  menuItems: MenuAction[];
}

export function useExamActions(exam: Schemas['Exam'], status: DisplayStatus): ExamActions {
  const actions = { ...useExamDayActions(exam), ...useAdministrationActions(exam) };
  const tiles = TILES_BY_STATUS[status].flatMap(name => actions[name] ?? []);
  const otherActions = Object.values(actions).flatMap(action =>
    action && !tiles.includes(action) ? action : [],
  );

  return {
    tiles,
    menuItems: [
      ...otherActions.filter(action => !action.isDisabled),
      ...otherActions.filter(action => action.isDisabled),
    ],
  };
}
