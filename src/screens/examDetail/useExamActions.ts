import type { MenuAction } from '../../components/ActionSheet';
import type { Schemas } from '../../services/api/types';
import { isAwaitingStart, type DisplayStatus } from '../../utils/examStatus';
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

/** The menu of an exam that has ended or will not run omits every other disabled action. */
const ALWAYS_LISTED_ACTIONS: ActionName[] = ['invite', 'remind', 'exportRoster'];

interface ExamActions {
  /** The actions of the current phase. */
  tiles: MenuAction[];
  /** The other actions of the viewer's role, enabled ones first. */
  menuItems: MenuAction[];
}

export function useExamActions(exam: Schemas['Exam'], status: DisplayStatus): ExamActions {
  const actions = { ...useExamDayActions(exam), ...useAdministrationActions(exam) };
  const selectActions = (names: ActionName[]): MenuAction[] =>
    names.flatMap(name => actions[name] ?? []);
  const tiles = selectActions(TILES_BY_STATUS[status]);
  const otherActions = Object.values(actions).flatMap(action =>
    action && !tiles.includes(action) ? action : [],
  );

  const isExamOpen = isAwaitingStart(status) || status === 'started';
  const listedWhenDisabled = isExamOpen ? otherActions : selectActions(ALWAYS_LISTED_ACTIONS);

  return {
    tiles,
    menuItems: [
      ...otherActions.filter(action => !action.isDisabled),
      ...listedWhenDisabled.filter(action => action.isDisabled),
    ],
  };
}
